import type { DivisionId } from '@/league/types';

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

export const WIDGET_MODES = ['top', 'team'] as const;
export type WidgetMode = (typeof WIDGET_MODES)[number];

export interface WidgetOptions {
  divisionId: DivisionId;
  mode: WidgetMode;
  /** Null centres on the favourite. */
  clubId: string | null;
  showBadges: boolean;
}

/** A placed widget, with each option left at "App default" filled in. */
export interface WidgetConfig extends WidgetOptions {
  widgetId: string;
  size: WidgetSize;
}

/** A widget as the system reports it. A missing option is left at "App default". */
export interface PlacedWidget extends Partial<WidgetOptions> {
  widgetId: string;
  size: WidgetSize;
}

export interface WidgetBridge {
  /** Replaces a document atomically in the storage shared with the widgets. */
  writeDocument(fileName: string, json: string): Promise<void>;
  reload(): Promise<void>;
  listPlaced(): Promise<PlacedWidget[]>;
  /** Whether the launcher lets the app offer a widget. Never on iOS. */
  canPin(): Promise<boolean>;
  requestPin(size: WidgetSize): Promise<boolean>;
  /** Opens a placed widget's own options; false if it has gone. iOS has no way to. */
  openOptions?(widgetId: string): Promise<boolean>;
}
