import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OnboardingScreen } from '@/features/onboarding/components/OnboardingScreen';
import { RuntimeContext, useSettings } from '@/providers/runtime';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { useRuntimeEvents } from '@/providers/useRuntimeEvents';
import { RenderFault } from '@/shared/components/feedback/RenderFault';
import { ToastHost } from '@/shared/components/feedback/ToastHost';
import { AppFrame } from '@/shared/components/layout/AppFrame';
import type { Runtime } from '@/state/types';

import { holdLinks } from './links';
import { loadLaterScreensSoon } from './loadLater';
import { RootNavigator } from './RootNavigator';

function Screens() {
  const onboarded = useSettings((settings) => settings.onboarded);
  const [hasFaulted, setFaulted] = useState(false);
  useEffect(() => loadLaterScreensSoon(), []);
  return (
    <ErrorBoundary FallbackComponent={RenderFault} onReset={() => setFaulted(true)}>
      {onboarded ? <RootNavigator skipOpeningLink={hasFaulted} /> : <OnboardingScreen />}
    </ErrorBoundary>
  );
}

export function App({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  const [isHydrated, setHydrated] = useState(false);
  useRuntimeEvents(runtime);
  useEffect(() => holdLinks(), []);

  // The splash stays until storage is read, so a returning fan never glimpses onboarding.
  useEffect(() => {
    if (isHydrated) hideSplash();
    else void runtime.hydrated.then(() => setHydrated(true));
  }, [isHydrated, runtime]);

  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {isHydrated && (
          <ThemeProvider>
            <AppFrame>
              <Screens />
              <ToastHost />
              {children}
            </AppFrame>
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
