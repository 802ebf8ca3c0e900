import type { LeagueFeed } from './leagueFeed';
import type { Notifier } from './notifier';
import type { WidgetBridge } from './widgetBridge';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state soon after subscribing, then each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** What an entry point hands to the app. */
export interface Services {
  feed: LeagueFeed;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  /** Absent in a browser, which has no widgets. */
  widgets?: WidgetBridge;
  notifier?: Notifier;
}
