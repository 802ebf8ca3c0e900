@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source('../..');
@import 'nativewind/theme';

/* Colours take their values from palette.ts, through ThemeScope. Lengths are in px, since a rem
   is 14 px on phones. */
@theme inline {
  --color-*: initial;
  --color-page: var(--page);
  --color-card: var(--card);
  --color-raised: var(--raised);
  --color-line: var(--line);
  --color-bar: var(--bar);
  --color-scrim: var(--scrim);
  --color-ink: var(--ink);
  --color-muted: var(--muted);
  --color-lime: var(--lime);
  --color-onlime: var(--onlime);
  --color-accent: var(--accent);
  --color-accent-tint: var(--accent-tint);
  --color-cyan: var(--cyan);
  --color-cyan-tint: var(--cyan-tint);
  --color-win: var(--win);
  --color-win-tint: var(--win-tint);
  --color-warn: var(--warn);
  --color-warn-tint: var(--warn-tint);
  --color-warn-line: var(--warn-line);
  --color-loss: var(--loss);
  --color-loss-tint: var(--loss-tint);
  --color-zone-top: var(--zone-top);
  --color-zone-up: var(--zone-up);
  --color-zone-risk: var(--zone-risk);
  --color-zone-down: var(--zone-down);

  --spacing: 4px;

  --radius-*: initial;
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 16px;
  --radius-xl: 24px;
  --radius-sheet: 32px;
  --radius-pill: 999px;

  /* A family a weight: Android cannot pick among embedded fonts by font-weight. */
  --font-weight-*: initial;
  --font-regular: 'Inter-Regular';
  --font-semibold: 'Inter-SemiBold';
  --font-bold: 'Inter-Bold';
  --font-extrabold: 'Inter-ExtraBold';
  --font-icon: 'Ionicons';
}

@utility type-xs {
  font-size: 12px;
  line-height: 16px;
}
@utility type-sm {
  font-size: 14px;
  line-height: 20px;
}
@utility type-md {
  font-size: 16px;
  line-height: 22px;
}
@utility type-lg {
  font-size: 18px;
  line-height: 24px;
}
@utility type-xl {
  font-size: 24px;
  line-height: 30px;
}
@utility type-title {
  font-size: 28px;
  line-height: 34px;
}
@utility type-hero {
  font-size: 32px;
  line-height: 38px;
}
