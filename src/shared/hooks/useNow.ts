import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 10_000;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

// Whole seconds hold still through a render. Rounding up keeps a fetch just made out of the future.
const readClock = () => Math.ceil(Date.now() / 1000) * 1000;

/** The time, read afresh at each render and every few seconds in between. */
export const useNow = () => useSyncExternalStore(subscribe, readClock);
