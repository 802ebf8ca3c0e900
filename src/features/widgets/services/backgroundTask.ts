import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { DIVISION_IDS } from '@/league/types';
import type { Runtime } from '@/state/types';

import type { WidgetPublisher } from './publisher';

// The system remembers this name across launches and updates.
const TASK_NAME = 'widget-refresh';
const INTERVAL_IN_MINUTES = 30;

/** Call it while the entry file runs: the system may start the app for this task, with no UI. */
export function defineWidgetRefresh(runtime: Runtime, publisher: WidgetPublisher): void {
  const { hydrated, league, sync } = runtime;
  defineTask(TASK_NAME, async () => {
    await hydrated;
    // Both systems run the task only with a connection, and iOS doesn't tell an app that it
    // suspended offline when the connection comes back.
    league.setState({ isOnline: true });
    const outcomes = await Promise.allSettled(DIVISION_IDS.map((id) => sync.fetchQuietly(id)));
    const fetched = outcomes.some((each) => each.status === 'fulfilled' && each.value !== 'failed');
    // After a failure too, since only a redraw puts up Android's stale mark.
    const drawn = await publisher.redraw();
    return fetched && drawn ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });

  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_IN_MINUTES }).catch((error: unknown) =>
    console.warn('The widgets will not refresh in the background until the next launch.', error),
  );
}
