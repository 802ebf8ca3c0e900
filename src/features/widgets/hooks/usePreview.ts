import type { DivisionId } from '@/league/types';
import { useDivisionOf } from '@/providers/clubs';
import { useFavouriteId, useLeague, useWidgets } from '@/providers/runtime';
import type { WidgetSize } from '@/shared/api/widgetBridge';
import { useNow } from '@/shared/hooks/useNow';

import { buildCatalogue, buildSnapshots } from '../services/buildDocuments';
import { resolveWidget, type ResolvedWidget } from '../services/lookup';
import { followedClubId } from '../services/options';

export interface Preview {
  size: WidgetSize;
  widget: ResolvedWidget;
  now: number;
}

/** The table that the previews need, whether or not it has been fetched. */
export function usePreviewedDivision(): DivisionId {
  const defaults = useWidgets((widgets) => widgets.defaults);
  const followedId = followedClubId(defaults, useFavouriteId());
  const followedDivision = useDivisionOf(followedId);
  return followedId === null ? defaults.divisionId : followedDivision;
}

/** Resolves a widget left at "App default", from the same documents that the bridge is given. */
export function usePreview(): (size: WidgetSize) => Preview {
  const now = useNow();
  const defaults = useWidgets((widgets) => widgets.defaults);
  const catalogue = buildCatalogue({ feedUrl: null, defaults, favouriteClubId: useFavouriteId() });
  const snapshots = buildSnapshots(useLeague((league) => league.cached));
  return (size) => ({ size, now, widget: resolveWidget(catalogue, snapshots, size, {}, now) });
}
