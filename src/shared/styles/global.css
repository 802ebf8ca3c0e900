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

  --type-xs: 12px;
  --line-height-xs: 16px;
  --type-sm: 14px;
  --line-height-sm: 20px;
  --type-md: 16px;
  --line-height-md: 22px;
  --type-lg: 18px;
  --line-height-lg: 24px;
  --type-xl: 24px;
  --line-height-xl: 30px;
  --type-title: 28px;
  --line-height-title: 34px;
  --type-hero: 32px;
  --line-height-hero: 38px;
}

@utility type-* {
  font-size: --value(--type-*);
  /* Phones drop a line-height in px, but take an -rn- property as it stands. */
  -rn-line-height: --value(--line-height-*);
  @variant web {
    /* prettier-ignore */
    line-height: --value(--line-height-*);
  }
}
