import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime';
import { Section } from '@/shared/components/layout/Section';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';

import { FAULT_LABELS, MATCH_DAY_LABELS, STAGE_LABELS } from '../scenario';
import { scenario } from '../services';
import { ageCache, AGED_HOURS, switchSeason } from './actions';
import { Choices } from './Choices';

export function ScenarioControls({ onDone }: { onDone: () => void }) {
  const runtime = useRuntime();
  const current = useStore(scenario);
  return (
    <>
      <Text tone="muted">The clubs are real. Results, scorers and deductions are made up.</Text>
      <Section icon="calendar-outline" title="Season">
        <Choices
          name="Season"
          labels={STAGE_LABELS}
          chosen={current.stage}
          onChoose={(stage) => switchSeason(runtime, scenario, { stage, matchDay: 'upcoming' })}
        />
      </Section>
      <Section icon="football-outline" title="Next round">
        <Choices
          name="Next round"
          labels={MATCH_DAY_LABELS}
          chosen={current.matchDay}
          onChoose={(matchDay) => switchSeason(runtime, scenario, { matchDay })}
        />
      </Section>
      <Section icon="server-outline" title="Feed" aside="From the next refresh">
        <Choices
          name="Feed"
          labels={FAULT_LABELS}
          chosen={current.fault}
          onChoose={(fault) => scenario.update({ fault })}
        />
        <Button
          look="plain"
          icon="time-outline"
          label={`Make the cache ${AGED_HOURS} hours old`}
          onPress={() => ageCache(runtime).then(onDone)}
        />
      </Section>
    </>
  );
}
