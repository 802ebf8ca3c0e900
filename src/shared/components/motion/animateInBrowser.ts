const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

/** Browsers animate off the main thread by themselves, so the first screen needs no library. */
export function animateInBrowser(
  view: unknown,
  keyframes: PropertyIndexedKeyframes,
  options: KeyframeAnimationOptions,
): void {
  if (view instanceof HTMLElement && !reducedMotion.matches) view.animate(keyframes, options);
}
