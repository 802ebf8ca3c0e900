import { createRecordingWidgetBridge } from '../../../dev/standIns/recordingWidgetBridge';
import { CATALOGUE_FILE, snapshotFile } from '../../../src/features/widgets/services/documents';
import { resolveWidget } from '../../../src/features/widgets/services/lookup';
import { DIVISION_IDS } from '../../../src/league/types';
import { launch } from '../../support/runtimeHarness';

/** The production runtime with a recording bridge, and what a widget would draw from it. */
export function launchWithWidgets({ bridge = createRecordingWidgetBridge(), ...parts } = {}) {
  const app = launch(parts);
  const document = (name) => JSON.parse(bridge.documents.get(name) ?? 'null');
  const snapshot = (id) => document(snapshotFile(id));
  return {
    ...app,
    services: { ...app.services, widgets: bridge },
    bridge,
    snapshot,
    catalogue: () => document(CATALOGUE_FILE),
    widget(options = {}) {
      const snapshots = Object.fromEntries(DIVISION_IDS.map((id) => [id, snapshot(id)]));
      return resolveWidget(document(CATALOGUE_FILE), snapshots, 'large', options, Date.now());
    },
  };
}
