import { useState } from 'react';

import type { DivisionId } from '@/league/types';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Pill } from '@/shared/components/ui/Pill';
import { Tap } from '@/shared/components/ui/Tap';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

import { useRoundProgress } from '../hooks/useRoundProgress';
import { pageFlag, type PagerPage } from '../services/pages';
import { RoundIndex } from './RoundIndex';

interface Props {
  divisionId: DivisionId;
  pages: readonly PagerPage[];
  page: PagerPage;
  onTurn: (roundNumber: number) => void;
}

export function RoundStepper({ divisionId, pages, page, onTurn }: Props) {
  const [isIndexOpen, setIndexOpen] = useState(false);
  const progress = useRoundProgress(divisionId, page);
  const flag = pageFlag(pages, page);
  const step = (by: number) => {
    const target = pages[pages.indexOf(page) + by];
    return { disabled: !target, onPress: () => target && onTurn(target.number) };
  };

  return (
    <Card className="flex-row items-center">
      <IconButton icon="chevron-back" label="Previous round" {...step(-1)} />
      <Tap
        aria-label={`${[page.title, flag, progress].filter(Boolean).join(', ')}. Choose a round`}
        className="flex-1 items-center py-1.5"
        disabled={pages.length === 1}
        onPress={() => setIndexOpen(true)}
      >
        <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
          <Text size="md" weight="bold">
            {page.title}
          </Text>
          {pages.length > 1 && <Icon name="chevron-down" size={14} tone="muted" />}
          {flag !== null && <Pill tint="warn" label={flag} />}
        </View>
        <Text size="xs" tone="muted" className="text-center">
          {progress}
        </Text>
      </Tap>
      <IconButton icon="chevron-forward" label="Next round" {...step(1)} />

      <Sheet title="Rounds to play" isOpen={isIndexOpen} onClose={() => setIndexOpen(false)}>
        {(dismiss) => (
          <RoundIndex
            divisionId={divisionId}
            pages={pages}
            current={page}
            onChoose={(roundNumber) => {
              onTurn(roundNumber);
              dismiss();
            }}
          />
        )}
      </Sheet>
    </Card>
  );
}
