import { useEffect } from 'react';

import { useScheme } from '@/shared/styles/theme';

export function SystemTheme() {
  const scheme = useScheme();
  useEffect(() => document.documentElement.style.setProperty('color-scheme', scheme), [scheme]);
  return null;
}
