import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime, useWidgets } from '@/providers/runtime';
import type { WidgetSize } from '@/shared/api/widgetBridge';
import { showToast } from '@/shared/components/feedback/toast';

import { syncPlacedWidgets } from '../services/placed';

/** The widgets on the home screen and, where the phone allows it, ways to add and edit one. */
export function useHomeScreen() {
  const runtime = useRuntime();
  const bridge = runtime.services.widgets;
  const placed = useWidgets((widgets) => widgets.placed);
  const defaults = useWidgets((widgets) => widgets.defaults);
  const [canPin, setCanPin] = useState(false);

  useEffect(() => void bridge?.canPin().then(setCanPin, () => setCanPin(false)), [bridge]);

  // Widgets are added and edited outside the app, and those at "App default" follow the defaults.
  useEffect(() => {
    const mirror = () => void syncPlacedWidgets(runtime);
    mirror();
    const subscription = AppState.addEventListener('change', mirror);
    return () => subscription.remove();
  }, [runtime, defaults]);

  const pin = async (size: WidgetSize) => {
    const wasOffered = await bridge?.requestPin(size).catch(() => false);
    if (wasOffered) await syncPlacedWidgets(runtime);
    else showToast({ message: "Couldn't add the widget", isFailure: true });
  };

  const openOptions = async (widgetId: string) => {
    const didOpen = await bridge?.openOptions?.(widgetId).catch(() => false);
    if (didOpen) return;
    showToast({ message: "Couldn't open the widget's options", isFailure: true });
    await syncPlacedWidgets(runtime);
  };

  return {
    placed,
    pin: canPin ? pin : undefined,
    openOptions: bridge?.openOptions ? openOptions : undefined,
  };
}
