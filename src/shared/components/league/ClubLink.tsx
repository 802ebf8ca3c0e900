import type { PressableProps } from 'react-native';

import { useAppNavigation } from '@/shared/hooks/useAppNavigation';

import { Tap } from '../ui/Tap';

/** Opens the club's page. */
export function ClubLink({ clubId, ...tap }: PressableProps & { clubId: string }) {
  const navigation = useAppNavigation();
  return <Tap onPress={() => navigation.navigate('Team', { clubId }, { pop: true })} {...tap} />;
}
