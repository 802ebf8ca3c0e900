import { DIVISIONS, splitLineAfter } from './divisions';
import { maximumPoints } from './projection';
import { hasSeasonStarted, isSeasonOver } from './season';
import type { DivisionData, StandingRow } from './types';
import { counted, margin, ordinal } from './wording';
import { zoneAt, ZONES, type ZoneKind } from './zones';

/** A line across the table: the last place above it, and what being above it is called. */
interface Line {
  after: number;
  prize: string;
  held: string;
  /** The round that settles it, where that is not the last. */
  settledBy?: number;
}

interface Contest {
  rival: StandingRow;
  text: string;
}

function linesOf({ divisionId }: DivisionData): Line[] {
  const zone = (kind: ZoneKind) => ZONES[divisionId].find((each) => each.kind === kind);
  const [playoffs, danger] = [zone('promotionPlayoff'), zone('relegationPlayoff')];
  const [split, settledBy] = [splitLineAfter(divisionId), DIVISIONS[divisionId].splitAfterRound];

  const lines: Line[] = [{ after: 1, prize: 'the top', held: 'Top' }];
  if (playoffs)
    lines.push({ after: playoffs.last, prize: 'the play-offs', held: 'In the play-offs' });
  if (split && settledBy)
    lines.push({ after: split, prize: 'the top six', held: 'In the top six', settledBy });
  if (danger) {
    const held = `Clear of the ${danger.label.toLowerCase()}`;
    lines.push({ after: danger.first - 1, prize: 'safety', held });
  }
  return lines;
}

const lineAfter = (after: number): Line => ({
  after,
  prize: ordinal(after),
  held: `Ahead of ${ordinal(after + 1)}`,
});

/** The contest across a line, unless the club below it can no longer catch the one above. */
function contestOver(line: Line, data: DivisionData, row: StandingRow): Contest[] {
  const isAbove = row.position <= line.after;
  const rival = data.standings[isAbove ? line.after : line.after - 1];
  if (!rival) return [];
  const [upper, lower] = isAbove ? [row, rival] : [rival, row];
  const split = data.isSplit ? splitLineAfter(data.divisionId) : null;
  if (split && upper.position <= split && lower.position > split) return [];
  if (maximumPoints(data, new Map(), lower, line.settledBy) < upper.points) return [];

  const gap = upper.points - lower.points;
  if (isAbove) return [{ rival, text: `${line.held} ${margin(upper, lower)}` }];
  if (gap > 0) return [{ rival, text: `${counted(gap, 'point')} off ${line.prize}` }];
  return [{ rival, text: `Short of ${line.prize} ${margin(upper, lower)}` }];
}

/** The closer of the lines on either side of the club, or failing those of its two neighbours. */
function closestContest(data: DivisionData, row: StandingRow): Contest | undefined {
  const distance = ({ rival }: Contest) => Math.abs(rival.points - row.points);
  const closestOf = (...lines: (Line | undefined)[]) =>
    lines
      .flatMap((line) => (line ? contestOver(line, data, row) : []))
      .sort((a, b) => distance(a) - distance(b))[0];

  const lines = linesOf(data);
  const linesAbove = lines.filter(({ after }) => after < row.position).length;
  return (
    closestOf(lines[linesAbove - 1], lines[linesAbove]) ??
    closestOf(lineAfter(row.position - 1), lineAfter(row.position))
  );
}

function verdict(data: DivisionData, row: StandingRow): string {
  const zone = zoneAt(data.divisionId, row.position);
  const runnerUp = data.standings[1];
  const isOver = isSeasonOver(data);
  if (zone?.kind === 'top' && runnerUp)
    return `${isOver ? 'Champions' : 'Top'} ${margin(row, runnerUp)}`;
  const finish = `${isOver ? 'Finished' : 'Set to finish'} ${ordinal(row.position)}`;
  if (!zone) return finish;
  return `${finish}, ${zone.kind === 'relegated' ? '' : 'in the '}${zone.label.toLowerCase()}`;
}

/** One line on the club's closest contest: "3 points off the play-offs, a game in hand". */
export function positionMeaning(data: DivisionData, row: StandingRow): string {
  if (!hasSeasonStarted(data)) return 'The season has yet to kick off';
  const closest = closestContest(data, row);
  if (!closest || isSeasonOver(data)) return verdict(data, row);

  const inHand = closest.rival.played - row.played;
  if (inHand === 0) return closest.text;
  const games = Math.abs(inHand) === 1 ? 'a game' : `${Math.abs(inHand)} games`;
  return `${closest.text}, ${inHand > 0 ? `${games} in hand` : `having played ${games} more`}`;
}
