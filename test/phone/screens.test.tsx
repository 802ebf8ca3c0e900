import { fireEvent, screen, within } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';

import {
  chosenDivision,
  heading,
  openApp,
  returningFan,
  sampleFeed,
  slow,
  tableRows,
  tap,
} from '../support/phone/app';
import { device, onAPhone, settle } from '../support/phone/device';
import { faultyStorage } from '../support/runtimeHarness';

const textsIn = (view) =>
  within(view)
    .getAllByText(/./)
    .map(({ children }) => children.join(''));

onAPhone();

describe('each screen shows the season', () => {
  test.each([
    [390, 1],
    [320, 1],
    [390, 2],
    [320, 2],
  ])('Tables, with every column at %i wide and text at %i×', async (width, fontScale) => {
    device.setScreen({ width, fontScale });
    await openApp();
    expect(tableRows()).toHaveLength(12);
    const leader = screen.getByRole('button', { name: /^1st, Celtic, played 21.*43 points/ });
    expect(textsIn(leader)).toEqual(['1', 'Celtic', '21', '12', '7', '2', '+27', '43']);
    // At twice the size the figures need a line of their own.
    if (fontScale > 1) expect(leader).toHaveStyle({ flexWrap: 'wrap' });
    else expect(leader).not.toHaveStyle({ flexWrap: 'wrap' });
  });

  test('Tables on a match day', async () => {
    await openApp({ feed: sampleFeed({ matchDay: 'live' }) });
    expect(heading('Playing now')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/playing now, \d+–\d+ against/)).toHaveLength(6);
  });

  test('Stats, and from it a club', async () => {
    const app = await openApp();
    await tap('Stats');
    expect(
      screen.getByLabelText('Joint number 1, Kyle Lumsden, Celtic, 13 goals'),
    ).toBeOnTheScreen();
    expect(heading('Top-six gaps')).toBeOnTheScreen();
    expect(screen.queryAllByText(/NaN|undefined/)).toHaveLength(0);

    await tap(/^Leader: Celtic/);
    expect(screen.getByText('1st · 43 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Against Aberdeen, Home · Sat 8 Aug, 15:00')).toBeOnTheScreen();
    expect(screen.queryAllByText(/NaN|undefined/)).toHaveLength(0);
    await tap('Make Celtic your favourite');
    expect(app.settings.getState().favouriteClubId).toBe('celtic');
    await tap('Back');
    expect(heading('Stats')).toBeOnTheScreen();
  });

  test('Settings and the favourite picker', async () => {
    await openApp({ link: 'settings' });
    expect(screen.getByText('No data is collected')).toBeOnTheScreen();
    await tap('Favourite team, None chosen');
    await tap('Celtic');
    expect(screen.getByLabelText('Favourite team, Celtic · Premiership')).toBeOnTheScreen();
  });

  test('Widgets and its team picker', async () => {
    const app = await openApp({ link: 'settings/widgets' });
    const rowsOf = (size) => within(screen.getByTestId(`widget-${size}`)).getAllByRole('img');
    expect(['small', 'medium', 'large'].map((size) => rowsOf(size).length)).toEqual([3, 6, 12]);

    // Unlike a view, a native switch does not translate `aria-label`.
    const toggle = screen.getByLabelText('Show badges');
    expect(toggle).toHaveProp('accessibilityLabel');
    fireEvent(toggle, 'valueChange', false);
    await tap(/^Team, /);
    await tap('Aberdeen');
    expect(app.widgets.getState().defaults).toMatchObject({
      showBadges: false,
      clubId: 'aberdeen',
    });
  });
});

describe('onboarding', () => {
  test("offers 42 clubs, and opens on the chosen one's division", async () => {
    const app = await openApp({ storage: faultyStorage() });
    expect(screen.getAllByRole('button')).toHaveLength(42 + 1);
    await tap('Elgin City');
    expect(chosenDivision()).toBe('League Two');
    expect(screen.getByLabelText(/Elgin City, your favourite/)).toBeOnTheScreen();
    expect((await app.restart()).settings.getState().onboarded).toBe(true);
  });

  test('can be skipped with no signal', async () => {
    const feed = sampleFeed();
    feed.fail();
    await openApp({ feed, storage: faultyStorage() });
    await tap('Skip');
    expect(screen.getByText(/^No table yet/)).toBeOnTheScreen();
  });

  test('never flashes for a returning fan, because the splash waits for storage', async () => {
    const storage = slow(returningFan());
    await openApp({ storage });
    expect(screen.queryAllByText(/./)).toHaveLength(0);
    expect(hideSplash).not.toHaveBeenCalled();
    await settle(1000);
    expect(heading('Tables')).toBeOnTheScreen();
    expect(hideSplash).toHaveBeenCalledTimes(1);
  });
});

test('a render fault offers a way back that skips the link which led to it', async () => {
  const app = await openApp({ link: 'stats/prem' });
  const { cached } = app.league.getState();
  const broken = { ...cached.prem, data: { ...cached.prem.data, scorers: null } };
  console.error.mockImplementationOnce(() => {});
  setTimeout(() => app.league.setState({ cached: { prem: broken } }));
  await settle();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await tap('Back to Tables');
  expect(tableRows()).toHaveLength(12);
});
