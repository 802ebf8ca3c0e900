import { positionMeaning } from '@/league/positionMeaning';
import { assembleDivision } from '@/league/ranking';

import { aRow, clubIdsOf } from '../../support/builders';

const POINTS = {
  prem: [60, 58, 45, 40, 36, 33, 31, 30, 22, 20, 19, 10],
  champ: [50, 50, 44, 40, 37, 33, 25, 22, 22, 10],
  l2: [50, 48, 44, 40, 37, 33, 25, 22, 12, 10],
};

function meaning(divisionId, position, played, ownPlayed = played) {
  const standings = clubIdsOf(divisionId).map((clubId, index) =>
    aRow(clubId, {
      divisionId,
      position: index + 1,
      points: POINTS[divisionId][index],
      goalDiff: -index,
      played: index + 1 === position ? ownPlayed : played,
    }),
  );
  const data = assembleDivision(divisionId, { standings, fixtures: [] });
  return positionMeaning(data, data.standings[position - 1]);
}

test.each([
  ['The season has yet to kick off', ['prem', 1, 0]],
  ['Top by 2 points', ['prem', 1, 25]],
  ['Top by 2 points, having played 2 games more', ['prem', 1, 25, 27]],
  ['2 points off the top', ['prem', 2, 25]],
  ['In the top six by 2 points', ['prem', 6, 25]],
  ['2 points off the top six', ['prem', 7, 25]],
  ['Ahead of 8th by 1 point', ['prem', 7, 35]],
  ['Clear of the relegation play-off by 12 points', ['prem', 7, 33]],
  ['Set to finish 12th, relegated', ['prem', 12, 36]],
  ['9 points off 11th', ['prem', 12, 35]],
  ['In the play-offs by 3 points', ['champ', 4, 25]],
  ['3 points off 5th', ['prem', 6, 35]],
  ['1 point off safety', ['prem', 11, 25]],
  ['Champions by 2 points', ['prem', 1, 38]],
  ['Finished 12th, relegated', ['prem', 12, 38]],
  ['Top on goal difference', ['champ', 1, 25]],
  ['3 points off the play-offs, a game in hand', ['champ', 5, 25, 24]],
  ['Short of safety on goal difference', ['champ', 9, 25]],
  ['Finished 3rd, in the promotion play-off', ['champ', 3, 36]],
  ['Clear of the pyramid play-off by 2 points', ['l2', 9, 25]],
])('%s', (expected, situation) => {
  expect(meaning(...situation)).toBe(expected);
});
