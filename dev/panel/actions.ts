import { DIVISION_IDS } from '@/league/types';
import { createLeagueCache } from '@/state/storage/leagueCache';
import type { Runtime } from '@/state/types';

import type { Scenario, ScenarioStore } from '../scenario';

export const AGED_HOURS = 25;

/** Switches any fault off too, since the new season has to arrive through the feed. */
export async function switchSeason(
  { sync }: Runtime,
  scenario: ScenarioStore,
  change: Partial<Omit<Scenario, 'fault'>>,
): Promise<void> {
  scenario.update({ ...change, fault: 'none' });
  await Promise.all(DIVISION_IDS.map((divisionId) => sync.fetchQuietly(divisionId)));
}

/** Backdates every cached table, on screen and in storage. */
export async function ageCache({ league, services }: Runtime): Promise<void> {
  const fetchedAt = Date.now() - AGED_HOURS * 60 * 60 * 1000;
  const times = { fetchedAt, changedAt: fetchedAt };
  const cache = createLeagueCache(services.storage);
  for (const divisionId of DIVISION_IDS) {
    const stored = await cache.read(divisionId);
    if (stored) cache.write(divisionId, { ...stored, ...times });
    const { cached } = league.getState();
    const shown = cached[divisionId];
    if (shown) league.setState({ cached: { ...cached, [divisionId]: { ...shown, ...times } } });
  }
  await cache.flush();
}
