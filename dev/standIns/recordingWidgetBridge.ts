import type { PlacedWidget, WidgetBridge } from '@/shared/api/widgetBridge';

interface RecordingWidgetBridge extends WidgetBridge {
  /** Each write, reload and pin, in order. */
  calls: [method: keyof WidgetBridge, subject?: string][];
  /** What the widgets would now read, by file name. */
  documents: Map<string, string>;
}

/** Stands in for a home screen that accepts every widget offered to it. */
export function createRecordingWidgetBridge(): RecordingWidgetBridge {
  const calls: RecordingWidgetBridge['calls'] = [];
  const documents = new Map<string, string>();
  const placed: PlacedWidget[] = [];

  return {
    calls,
    documents,
    async writeDocument(fileName, json) {
      calls.push(['writeDocument', fileName]);
      documents.set(fileName, json);
    },
    async reload() {
      calls.push(['reload']);
    },
    listPlaced: async () => [...placed],
    canPin: async () => true,
    async requestPin(size) {
      calls.push(['requestPin', size]);
      placed.push({ widgetId: String(placed.length + 1), size });
      return true;
    },
  };
}
