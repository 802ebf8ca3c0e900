import type { Notifier } from '@/shared/api/notifier';

export const loggingNotifier: Notifier = {
  notify: async (title, body) => console.info(`[notification] ${title}: ${body}`),
};
