import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Sheet } from '@/shared/components/sheet/Sheet';
import { Tap } from '@/shared/components/ui/Tap';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

import { FAULT_LABELS } from '../scenario';
import { scenario } from '../services';
import { ScenarioControls } from './ScenarioControls';

const TITLE = 'Sample data';

/** Says on every screen that the results are made up. It turns amber while a fault is on. */
export function DevPanel() {
  const [isOpen, setOpen] = useState(false);
  const fault = useStore(scenario, (state) => state.fault);
  const { top } = useSafeAreaInsets();
  const isFaulty = fault !== 'none';
  return (
    <>
      <Tap
        aria-label={isFaulty ? `${TITLE}: ${FAULT_LABELS[fault]}` : TITLE}
        style={[styles.target, { top }]}
        onPress={() => setOpen(true)}
      >
        <View className={`rounded-pill ${isFaulty ? 'bg-warn-tint' : 'bg-raised'}`}>
          <Text
            size="xs"
            tone={isFaulty ? 'warn' : 'muted'}
            maxFontSizeMultiplier={1}
            className="text-center"
          >
            {TITLE}
          </Text>
        </View>
      </Tap>
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setOpen(false)}>
        {(dismiss) => <ScenarioControls onDone={dismiss} />}
      </Sheet>
    </>
  );
}

// Tailwind reads only src/, so dev/ has just the classes that the app itself uses.
const styles = StyleSheet.create({
  // Any taller, and it would cover the Updated button's label.
  target: { position: 'absolute', right: 12, width: 84, height: 24, paddingTop: 3 },
});
