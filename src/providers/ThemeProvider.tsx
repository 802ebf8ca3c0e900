import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/shared/styles/theme';

import { useSettings } from './runtime';
import { SystemTheme } from './SystemTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const choice = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SystemTheme />
      {children}
    </ThemeScope>
  );
}
