import { StyleSheet } from 'react-native';

import { Tap } from '@/shared/components/ui/Tap';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

import { keysOf } from '../scenario';

interface Props<Value extends string> {
  name: string;
  labels: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** A segmented control that wraps, three to a row. */
export function Choices<Value extends string>({ name, labels, chosen, onChoose }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={name} className="rounded-md bg-raised" style={styles.track}>
      {keysOf(labels).map((value) => (
        <Tap
          key={value}
          role="radio"
          aria-checked={value === chosen}
          className={`min-h-11 justify-center rounded-sm ${value === chosen ? 'bg-lime' : ''}`}
          style={styles.choice}
          onPress={() => onChoose(value)}
        >
          <Text
            weight="semibold"
            tone={value === chosen ? 'onlime' : 'muted'}
            className="text-center"
          >
            {labels[value]}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  choice: { width: '33.3%' },
});
