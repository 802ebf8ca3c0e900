import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { showToast } from '@/shared/components/feedback/toast';
import { haptics } from '@/shared/utils/haptics';
import type { Notice, Runtime } from '@/state/types';

const TOASTS = {
  updated: { message: 'Table refreshed', isFailure: false },
  unchanged: { message: 'Up to date', isFailure: false },
  failed: { message: "Couldn't refresh", isFailure: true },
  saveFailed: { message: "Couldn't save. Is your phone's storage full?", isFailure: true },
};

function tellFan(notice: Notice) {
  if (notice.kind === 'saveFailed') return showToast(TOASTS.saveFailed);
  if (notice.kind === 'autoRefreshFailed') return showToast(TOASTS.failed);
  showToast(TOASTS[notice.outcome]);
  if (notice.outcome === 'failed') haptics.fail();
  else haptics.succeed();
}

/** Shows the runtime's notices, and tells it when the app is in view. */
export function useRuntimeEvents({ onNotice, sync }: Runtime): void {
  useEffect(() => onNotice(tellFan), [onNotice]);

  useEffect(() => {
    const report = (state: AppStateStatus) => sync.setForeground(state !== 'background');
    report(AppState.currentState);
    const subscription = AppState.addEventListener('change', report);
    return () => subscription.remove();
  }, [sync]);
}
