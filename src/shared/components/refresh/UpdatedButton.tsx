import { updatedTime } from '@/shared/utils/updatedTime';

import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useRefreshStatus } from './refreshStatus';

export function UpdatedButton() {
  const { fetchedAt, now, isPulling, pull } = useRefreshStatus();
  if (fetchedAt === null) return null;
  const label = `Updated ${updatedTime(fetchedAt, now)}`;
  return (
    <Tap
      aria-label={`${label}. Refresh`}
      aria-busy={isPulling}
      className="min-h-11 flex-row items-center gap-1.5 pl-2"
      onPress={pull}
    >
      <Text size="xs" tone="muted" tabular maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Icon name="refresh" size={16} tone="accent" />
    </Tap>
  );
}
