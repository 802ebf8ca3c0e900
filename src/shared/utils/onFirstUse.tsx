import { useEffect, useState, type ComponentType } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * Leaves a component's code out of start-up. Unlike `React.lazy` it never suspends, which would
 * hold the screen back for 300 ms even when the code is already there.
 */
export function onFirstUse<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: ComponentType<Props> | undefined;
  const loadOnce = async () => (loaded ??= await load());
  loaders.push(loadOnce);

  return function LoadedOnFirstUse(props: Props) {
    const [{ Component, fault }, setResult] = useState<{
      Component?: ComponentType<Props>;
      fault?: unknown;
    }>({ Component: loaded });

    useEffect(() => {
      if (Component) return;
      loadOnce().then(
        (component) => setResult({ Component: component }),
        (error) => setResult({ fault: error }),
      );
    }, [Component]);

    if (fault) throw fault;
    return Component ? <Component {...props} /> : null;
  };
}

const FIRST_SCREEN_SETTLED_MS = 1000;
const BREATH_MS = 30;

/** Loads the rest of the app a piece at a time, so that a first tap seldom waits for code. */
export function loadRestSoon(): () => void {
  const timers = loaders.map((load, index) =>
    // A failure here is met again, and shown, when the component is first used.
    setTimeout(() => load().catch(() => {}), FIRST_SCREEN_SETTLED_MS + index * BREATH_MS),
  );
  return () => timers.forEach(clearTimeout);
}
