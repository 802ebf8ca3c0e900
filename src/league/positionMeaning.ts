import { splitLineAfter } from './divisions';
import { hasSeasonStarted, isSeasonOver } from './season';
import type { DivisionData, StandingRow } from './types';
import { counted, margin, ordinal } from './wording';
import { zoneAt, ZONES, type ZoneKind } from './zones';

interface Contest {
  rival: StandingRow;
  text: string;
}

function contestsOf({ divisionId, standings, isSplit }: DivisionData, row: StandingRow): Contest[] {
  const zone = (kind: ZoneKind) => ZONES[divisionId].find((each) => each.kind === kind);
  const against = (position: number, describe: (rival: StandingRow) => string) =>
    standings.slice(position - 1, position).map((rival) => ({ rival, text: describe(rival) }));
  const chasing = (position: number, prize: string) =>
    against(position, (rival) =>
      rival.points > row.points
        ? `${counted(rival.points - row.points, 'point')} off ${prize}`
        : `Short of ${prize} ${margin(rival, row)}`,
    );
  const holding = (position: number, place: string) =>
    against(position, (rival) => `${place} ${margin(row, rival)}`);

  const danger = zone('relegationPlayoff');
  const playoffs = zone('promotionPlayoff');
  const splitLine = splitLineAfter(divisionId);
  if (row.position === 1) return holding(2, 'Top');
  if (danger && row.position >= danger.first) return chasing(danger.first - 1, 'safety');

  // Nobody crosses the split line once it is in force, so it stops being a contest.
  const openLine = isSplit ? null : splitLine;
  if (row.position <= (playoffs?.last ?? splitLine ?? 0)) {
    return [...chasing(1, 'the top'), ...(openLine ? holding(openLine + 1, 'In the top six') : [])];
  }
  return [
    ...(playoffs ? chasing(playoffs.last, 'the play-offs') : []),
    ...(openLine ? chasing(openLine, 'the top six') : []),
    ...(danger ? holding(danger.first, `Clear of the ${danger.label.toLowerCase()}`) : []),
  ];
}

function finalVerdict({ divisionId, standings }: DivisionData, row: StandingRow): string {
  const zone = zoneAt(divisionId, row.position);
  const runnerUp = standings[1];
  if (zone?.kind === 'top' && runnerUp) return `Champions ${margin(row, runnerUp)}`;
  const finish = `Finished ${ordinal(row.position)}`;
  if (!zone) return finish;
  return `${finish}, ${zone.kind === 'relegated' ? '' : 'in the '}${zone.label.toLowerCase()}`;
}

/** One line on the club's closest contest: "3 points off the play-offs, a game in hand". */
export function positionMeaning(data: DivisionData, row: StandingRow): string {
  if (!hasSeasonStarted(data)) return 'The season has yet to kick off';
  const distance = ({ rival }: Contest) => Math.abs(rival.points - row.points);
  const [closest] = contestsOf(data, row).sort((a, b) => distance(a) - distance(b));
  if (!closest || isSeasonOver(data)) return finalVerdict(data, row);

  const inHand = closest.rival.played - row.played;
  if (inHand === 0) return closest.text;
  const games = Math.abs(inHand) === 1 ? 'a game' : `${Math.abs(inHand)} games`;
  return `${closest.text}, ${inHand > 0 ? `${games} in hand` : `having played ${games} more`}`;
}
