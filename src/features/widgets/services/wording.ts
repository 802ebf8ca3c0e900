/** What the widgets say. Prebuild hands these to the native code. */
export const WIDGET_WORDING = {
  updated: 'Updated',
  live: 'Live',
  stale: 'May be out of date',
  noDataTitle: 'No table yet',
  noDataHint: 'Open Stramash to load standings',
};
