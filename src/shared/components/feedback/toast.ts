import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  isFailure: boolean;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  // A copy, so that the same message twice running gets its full time twice.
  toastStore.setState({ toast: { ...toast } });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
