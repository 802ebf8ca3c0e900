import { DIVISIONS } from '@/league/divisions';
import type { DivisionId } from '@/league/types';

import { Segmented } from '../ui/Segmented';

const SEGMENTS = Object.values(DIVISIONS).map(({ id, name, shortName }) => ({
  value: id,
  label: shortName,
  spoken: name,
}));

interface Props {
  value: DivisionId;
  onChange: (divisionId: DivisionId) => void;
}

export function DivisionPicker(props: Props) {
  return <Segmented label="Division" segments={SEGMENTS} {...props} />;
}
