import { DIVISIONS } from '@/league/divisions';
import { isLive } from '@/league/fixtures';
import type { DivisionData, DivisionId } from '@/league/types';
import { useRoom } from '@/shared/hooks/useRoom';

import { PageTitle } from '../layout/PageTitle';
import { StaleBanner } from '../refresh/StaleBanner';
import { UpdatedButton } from '../refresh/UpdatedButton';
import { Pill } from '../ui/Pill';
import { View } from '../ui/View';
import { DivisionPicker } from './DivisionPicker';
import { LiveMark } from './LiveMark';

interface Props {
  title: string;
  divisionId: DivisionId;
  data: DivisionData | undefined;
  onChangeDivision: (divisionId: DivisionId) => void;
}

export function DivisionHeader({ title, divisionId, data, onChangeDivision }: Props) {
  const { gutter, isNarrow } = useRoom();
  const { name } = DIVISIONS[divisionId];
  return (
    <View style={{ paddingHorizontal: gutter }}>
      <View className="flex-row items-end">
        <View className="flex-1 items-start py-2.5">
          <View className="flex-row items-center gap-3">
            <PageTitle>{title}</PageTitle>
            {data?.fixtures.some(isLive) && <LiveMark />}
          </View>
          <View className="max-w-full flex-row">
            <Pill
              icon="shield-outline"
              label={data?.season && !isNarrow ? `${name} ${data.season}` : name}
            />
          </View>
        </View>
        <UpdatedButton />
      </View>
      <View className="pb-2">
        <DivisionPicker value={divisionId} onChange={onChangeDivision} />
      </View>
      <StaleBanner />
    </View>
  );
}
