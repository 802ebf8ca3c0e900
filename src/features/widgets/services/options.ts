import type { WidgetMode, WidgetOptions } from '@/shared/api/widgetBridge';

/** A fan who gives a widget its own team or division, and no mode, expects to see that one. */
function impliedMode(own: Partial<WidgetOptions>): WidgetMode | undefined {
  if (own.clubId !== undefined) return 'team';
  return own.divisionId === undefined ? undefined : 'top';
}

/** Fills in each option that a widget leaves at "App default". */
export function fillOptions(defaults: WidgetOptions, own: Partial<WidgetOptions>): WidgetOptions {
  return {
    divisionId: own.divisionId ?? defaults.divisionId,
    mode: own.mode ?? impliedMode(own) ?? defaults.mode,
    clubId: own.clubId === undefined ? defaults.clubId : own.clubId,
    showBadges: own.showBadges ?? defaults.showBadges,
  };
}

/** The club that a widget centres on, if any. */
export function followedClubId({ mode, clubId }: WidgetOptions, favouriteId: string | null) {
  return mode === 'team' ? (clubId ?? favouriteId) : null;
}
