import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  isFailure: boolean;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  toastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
