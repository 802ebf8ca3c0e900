import { useAppNavigation } from '@/shared/hooks/useAppNavigation';

import { Tap, type TapProps } from '../ui/Tap';

/** Opens the club's page. */
export function ClubLink({ clubId, ...tap }: TapProps & { clubId: string }) {
  const navigation = useAppNavigation();
  return <Tap onPress={() => navigation.navigate('Team', { clubId }, { pop: true })} {...tap} />;
}
