import { button, choose, openTab, pullDown, targetsInView } from '../scripts/browser/fan';
import { expect, test } from './support/test';

test('a full walk sends only feed GETs, with nothing that identifies the fan', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await page.context().addCookies([{ name: 'tracker', value: '1', url: 'http://localhost:4599' }]);
  await page.goto('/');
  for (const division of ['Championship', 'League One', 'League Two']) await choose(page, division);
  await page.getByTestId('standing-clyde').tap();
  await button(page, 'Make Clyde your favourite').tap();
  await button(page, 'Back').tap();
  await openTab(page, 'Stats');
  await openTab(page, 'Predictor');
  await targetsInView(page).first().tap();
  await pullDown(page);
  await expect(page.getByRole('status')).toContainText('Up to date');
  await openTab(page, 'Settings');
  await button(page, /^Widgets/).tap();
  await page.clock.fastForward('10:00');
  await expect(page.getByTestId('widget-large')).toContainText('Clyde');

  const { origin } = new URL(page.url());
  const isAppFile = (request) =>
    request.url().startsWith(origin) &&
    /^(document|script|stylesheet|font|image)$/.test(request.resourceType());
  const outgoing = requests.filter((request) => !isAppFile(request));
  expect(outgoing).toHaveLength(10);
  for (const request of outgoing) {
    expect(`${request.method()} ${request.url()}`).toMatch(
      /^GET http:\/\/localhost:4599\/(standings|fixtures)\/(prem|champ|l1|l2)\.json$/,
    );
    const added = Object.keys(await request.allHeaders()).filter(
      (name) => !/^(accept|sec-|host|origin|connection|user-agent|pragma|cache-control)/.test(name),
    );
    expect(['', 'if-none-match']).toContain(added.join());
  }
});
