import { clubInTable } from '@/league/clubs';
import type { ClubMatch } from '@/league/fixtures';
import type { StandingRow } from '@/league/types';
import { Section } from '@/shared/components/layout/Section';
import { Card } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

import { RESULT_WORD, ResultChip } from './ResultChip';

interface Props {
  form: readonly ClubMatch[];
  standings: readonly StandingRow[];
}

export function FormGuide({ form, standings }: Props) {
  if (form.length === 0) {
    return (
      <Section icon="trending-up" title="Form">
        <Card>
          <ListRow title="No results yet" detail="Form appears after the first game." />
        </Card>
      </Section>
    );
  }
  return (
    <Section icon="trending-up" title="Form" aside="Newest on the right">
      <Card
        accessible
        role="img"
        aria-label={`Form, oldest first: ${form.map(({ result }) => RESULT_WORD[result]).join(', ')}`}
        className="flex-row p-2"
      >
        {form.map(({ fixture, result, opponentId }) => (
          <View key={fixture.id} className="w-[20%] gap-1 p-1">
            <ResultChip result={result} className="min-h-10" />
            <Text size="xs" tone="muted" maxFontSizeMultiplier={1.5} className="text-center">
              {clubInTable(standings, opponentId).code}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
