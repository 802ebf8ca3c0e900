import { useState } from 'react';

import { DIVISIONS } from '@/league/divisions';
import { useLeague, useRuntime } from '@/providers/runtime';
import { showToast } from '@/shared/components/feedback/toast';
import { Section } from '@/shared/components/layout/Section';
import { ConfirmSheet } from '@/shared/components/sheet/ConfirmSheet';
import { Button } from '@/shared/components/ui/Button';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Text } from '@/shared/components/ui/Text';
import { useNow } from '@/shared/hooks/useNow';
import { updatedTime } from '@/shared/utils/updatedTime';

export function SavedTables() {
  const { sync } = useRuntime();
  const cached = useLeague((league) => league.cached);
  const now = useNow();
  const [isConfirming, setConfirming] = useState(false);

  const clear = async () => {
    const isFailure = !(await sync.clearCache());
    showToast({ message: isFailure ? "Couldn't clear the cache" : 'Cache cleared', isFailure });
  };

  return (
    <Section icon="server-outline" title="Saved tables">
      <Card testID="saved-tables">
        {Object.values(DIVISIONS).map(({ id, name }, index) => {
          const fetchedAt = cached[id]?.fetchedAt;
          return (
            <ListRow
              key={id}
              title={name}
              className={dividerAbove(index)}
              trailing={
                <Text size="xs" tone="muted" tabular className="max-w-[45%] text-right">
                  {fetchedAt === undefined
                    ? 'Not fetched yet'
                    : `Fetched ${updatedTime(fetchedAt, now)}`}
                </Text>
              }
            />
          );
        })}
      </Card>
      <Button
        look="danger"
        icon="trash-outline"
        label="Clear cache"
        disabled={Object.keys(cached).length === 0}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Clear the cache?"
        detail="Tables load again when you next have a signal. Your picks and settings stay."
        confirmLabel="Clear saved tables"
        onConfirm={clear}
        onClose={() => setConfirming(false)}
      />
    </Section>
  );
}
