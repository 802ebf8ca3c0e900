/** Stramash sends no notifications, so no production version exists. */
export interface Notifier {
  notify(title: string, body: string): Promise<void>;
}
