import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

type LaterScreens = typeof import('./laterScreens');

const FIRST_SCREEN_SETTLED_MS = 1000;

let loaded: LaterScreens | undefined;

// One import for them all: Metro would load at start-up whatever two separate imports shared.
async function load() {
  loaded ??= await import('./laterScreens');
  return loaded;
}

/** Gets the other screens ready before the fan's first tap. A failure shows when one is opened. */
export function loadLaterScreensSoon(): () => void {
  const timer = setTimeout(() => load().catch(() => {}), FIRST_SCREEN_SETTLED_MS);
  return () => clearTimeout(timer);
}

/** Unlike `React.lazy` this never suspends, which would hold a ready screen back for 300 ms. */
export function laterScreen(name: keyof LaterScreens) {
  return function LaterScreen() {
    const [screens, setScreens] = useState(loaded);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      if (!screens) load().then(setScreens, showBoundary);
    }, [screens, showBoundary]);

    const Screen = screens?.[name];
    return Screen ? <Screen /> : null;
  };
}
