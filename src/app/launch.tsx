import '@/shared/styles/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { startWidgets } from '@/features/widgets/services/startWidgets';
import type { Services } from '@/shared/api/services';
import { loadFonts } from '@/shared/styles/loadFonts';
import { createRuntime } from '@/state/runtime';

import { App } from './App';

interface Launch {
  services: Services;
  /** For the iOS widgets, which fetch for themselves. */
  feedUrl: string | null;
  /** Drawn above the app, inside its providers. */
  Overlay?: ComponentType;
}

/** Call it at the top level of an entry file: the background task starts there, with no UI. */
export function launch({ services, feedUrl, Overlay }: Launch): void {
  const runtime = createRuntime(services);
  startWidgets(runtime, feedUrl);
  void preventAutoHideAsync();
  loadFonts();
  registerRootComponent(() => <App runtime={runtime}>{Overlay && <Overlay />}</App>);
}
