import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { isDivisionId } from '@/league/divisions';
import type { RootRoutes } from '@/shared/config/routes';

const CONFIG: LinkingOptions<RootRoutes>['config'] = {
  // Puts the tabs under a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Tables: 'tables/:divisionId?',
        Stats: 'stats/:divisionId?',
        Predictor: 'predictor/:divisionId?',
        Settings: 'settings',
      },
    },
    Team: 'team/:clubId',
    Favourite: 'settings/favourite',
    Widgets: 'settings/widgets',
    WidgetTeam: 'settings/widgets/team',
  },
};

export const TABLES_STATE = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Tables' }] } }] };

let latestLink: string | null = null;

/** The navigator mounts only after hydration and onboarding, so links wait here until then. */
export function holdLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => (latestLink = url));
  return () => {
    subscription.remove();
    latestLink = null;
  };
}

function parse(path: string) {
  try {
    return getStateFromPath(path, CONFIG);
  } catch {
    // A broken percent-escape.
    return undefined;
  }
}

export function createLinking(
  isKnownClub: (clubId: string) => boolean,
): LinkingOptions<RootRoutes> {
  const isSound = ({ divisionId, clubId }: { divisionId?: unknown; clubId?: unknown } = {}) =>
    (divisionId === undefined || isDivisionId(divisionId)) &&
    (clubId === undefined || isKnownClub(String(clubId)));

  return {
    prefixes: ['stramash://'],
    config: CONFIG,
    // React Navigation's own version gives up after 150 ms.
    getInitialURL: () => Linking.getInitialURL().then((opening) => latestLink ?? opening),
    getStateFromPath(path) {
      // No link has a query, and the navigator would obey one such as ?screen=.
      const state = parse(path.replace(/[?#].*/, ''));
      return state && isSound(findFocusedRoute(state)?.params) ? state : TABLES_STATE;
    },
  };
}
