import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { usePalette } from '@/shared/styles/theme';

import { useSettings } from './runtime';

/** Carries the theme to what the system draws: its bars, its controls and the window behind us. */
export function SystemTheme() {
  const choice = useSettings((settings) => settings.theme);
  const { page } = usePalette();

  useEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return <NavigationBar style="auto" />;
}
