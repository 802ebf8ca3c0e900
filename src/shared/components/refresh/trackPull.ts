/** How far a finger moves before its direction is judged. */
const SLOP = 8;
/** The indicator moves this much for each pixel of the finger's travel. */
const RESISTANCE = 0.6;

export const PULL_THRESHOLD = 56;

interface PullListener {
  onMove(distance: number): void;
  onRelease(isFarEnough: boolean): void;
}

/** Follows a downward touch that starts with the area's scroll view at its top. */
export function trackPull(area: HTMLElement, listener: PullListener): () => void {
  let origin: Touch | undefined;
  let distance: number | null = null;

  const finish = (isLifted: boolean) => {
    if (distance !== null) listener.onRelease(isLifted && distance >= PULL_THRESHOLD);
    origin = undefined;
    distance = null;
  };

  const start = ({ touches }: TouchEvent) => {
    finish(false);
    const isAtTop = (area.firstElementChild?.scrollTop ?? 0) <= 0;
    if (isAtTop && touches.length === 1) origin = touches[0];
  };

  const move = (event: TouchEvent) => {
    const touch = event.touches[0];
    if (!origin || !touch) return;
    const across = Math.abs(touch.clientX - origin.clientX);
    const down = touch.clientY - origin.clientY;
    if (distance === null) {
      if (Math.hypot(across, down) < SLOP) return;
      if (down <= across) return finish(false);
    }
    if (event.cancelable) event.preventDefault();
    distance = Math.max(0, down * RESISTANCE);
    listener.onMove(distance);
  };

  const listening = new AbortController();
  const { signal } = listening;
  area.addEventListener('touchstart', start, { signal, passive: true });
  area.addEventListener('touchmove', move, { signal, passive: false });
  area.addEventListener('touchend', () => finish(true), { signal });
  area.addEventListener('touchcancel', () => finish(false), { signal });
  return () => listening.abort();
}
