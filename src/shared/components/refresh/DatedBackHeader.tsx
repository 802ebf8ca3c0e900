import { useRoom } from '@/shared/hooks/useRoom';

import { BackHeader } from '../layout/BackHeader';
import { View } from '../ui/View';
import { StaleBanner } from './StaleBanner';
import { UpdatedButton } from './UpdatedButton';

/** The header of a pushed screen that shows league data, and so must show its age. */
export function DatedBackHeader({ title }: { title: string }) {
  return (
    <>
      <BackHeader title={title}>
        <UpdatedButton />
      </BackHeader>
      <View style={{ paddingHorizontal: useRoom().gutter }}>
        <StaleBanner />
      </View>
    </>
  );
}
