import { clubOfRow } from '@/league/clubs';
import { DIVISION_IDS } from '@/league/types';
import type { WidgetBridge } from '@/shared/api/widgetBridge';
import type { CachedDivision, Runtime } from '@/state/types';

import { buildCatalogue, buildSnapshot } from './buildDocuments';
import { CATALOGUE_FILE, snapshotFile } from './documents';

export interface WidgetPublisher {
  /** Writes whatever is unwritten and redraws the widgets. False if the bridge refused. */
  redraw(): Promise<boolean>;
}

function catalogueOf({ league, settings, widgets }: Runtime, feedUrl: string | null) {
  return buildCatalogue({
    feedUrl,
    defaults: widgets.getState().defaults,
    favouriteClubId: settings.getState().favouriteClubId,
    unknownClubs: Object.values(league.getState().cached)
      .flatMap(({ data }) => data.standings.map(clubOfRow))
      .filter((club) => club.badgeAsset === null),
  });
}

/** It uses no timer, because Android pauses them while the app is in the background. */
function createWriter(runtime: Runtime, bridge: WidgetBridge, feedUrl: string | null) {
  const writtenDivisions = new WeakSet<CachedDivision>();
  let writtenCatalogue = '';
  let isReloadDue = false;
  let queue: Promise<unknown> = runtime.hydrated;

  async function write(fileName: string, json: string) {
    await bridge.writeDocument(fileName, json);
    isReloadDue = true;
  }

  async function writeCatalogue() {
    const json = JSON.stringify(catalogueOf(runtime, feedUrl));
    if (json !== writtenCatalogue) await write(CATALOGUE_FILE, json);
    writtenCatalogue = json;
  }

  async function writeSnapshot(division: CachedDivision) {
    if (writtenDivisions.has(division)) return;
    await write(snapshotFile(division.data.divisionId), JSON.stringify(buildSnapshot(division)));
    writtenDivisions.add(division);
  }

  async function writeChanges(alwaysReload: boolean) {
    const divisions = Object.values(runtime.league.getState().cached);
    const writes = await Promise.allSettled([writeCatalogue(), ...divisions.map(writeSnapshot)]);
    if (isReloadDue || alwaysReload) await bridge.reload();
    isReloadDue = false;
    return writes.every(({ status }) => status === 'fulfilled');
  }

  /** Whatever fails stays due, so the next call tries it again. */
  return function publish({ alwaysReload = false } = {}): Promise<boolean> {
    const succeeded = queue.then(() => writeChanges(alwaysReload)).catch(() => false);
    queue = succeeded;
    return succeeded;
  };
}

/**
 * Keeps the widgets' documents in step with the app. Clear cache leaves the snapshots be: a dated
 * table serves the home screen better than none, and the next sync replaces it.
 */
export function startWidgetPublisher(
  runtime: Runtime,
  feedUrl: string | null,
): WidgetPublisher | undefined {
  const bridge = runtime.services.widgets;
  if (!bridge) return undefined;
  const { league, settings, widgets, sync } = runtime;
  const publish = createWriter(runtime, bridge, feedUrl);

  const onChangeOf =
    <State>(field: keyof State) =>
    (state: State, previous: State) => {
      if (state[field] !== previous[field]) void publish();
    };

  void runtime.hydrated.then(() => {
    league.subscribe(onChangeOf('cached'));
    settings.subscribe(onChangeOf('favouriteClubId'));
    widgets.subscribe(onChangeOf('defaults'));
    void publish();

    // Any division may be put on a widget, whether or not the fan has opened it.
    const { cached } = league.getState();
    for (const id of DIVISION_IDS) if (!cached[id]) void sync.fetchQuietly(id);
  });

  return { redraw: () => publish({ alwaysReload: true }) };
}
