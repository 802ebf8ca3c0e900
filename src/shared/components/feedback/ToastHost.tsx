import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { toastStore } from './toast';

const SHOWN_MS = { success: 2000, failure: 4000 };
const ABOVE_TAB_BAR = 58;

export function ToastHost() {
  const toast = useStore(toastStore, (state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;

  useEffect(() => {
    if (!toast) return;
    const shownMs = toast.isFailure ? SHOWN_MS.failure : SHOWN_MS.success;
    const timer = setTimeout(() => toastStore.setState({ toast: null }), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  // The region stays mounted: a browser announces only what is added to one that already exists.
  return (
    <View
      role="status"
      className="pointer-events-none absolute right-4 left-4 items-center"
      style={{ bottom }}
    >
      {toast && (
        <View
          className={`flex-row items-center gap-2 rounded-pill border bg-bar px-4 py-3 ${toast.isFailure ? 'border-loss' : 'border-accent'}`}
        >
          <Icon
            name={toast.isFailure ? 'alert-circle' : 'checkmark-circle'}
            tone={toast.isFailure ? 'loss' : 'accent'}
          />
          <Text weight="semibold" className="shrink">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}
