const NO_FIGURE = '–';

/** With a true minus sign, which is as wide as a digit. */
export const whole = (value: number) => String(value).replace('-', '−');

export const signed = (value: number) => (value > 0 ? `+${value}` : whole(value));

export function twoDecimals(value: number | null): string {
  if (value === null) return NO_FIGURE;
  // 107 / 40 is stored a hair under 2.675, which toFixed alone would round down.
  return (value * (1 + 1e-12)).toFixed(2).replace('-', '−');
}

export const percent = (value: number | null) =>
  value === null ? NO_FIGURE : `${Math.round(value)}%`;
