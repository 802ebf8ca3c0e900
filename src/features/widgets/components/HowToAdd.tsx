import { Platform } from 'react-native';

import { Section } from '@/shared/components/layout/Section';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';

const HOLD = 'Touch and hold an empty part of your home screen.';

const STEPS = Platform.select({
  ios: [
    HOLD,
    'Tap Edit and then Add Widget (or tap +), and choose Stramash.',
    'To give a widget its own options, touch and hold it and tap Edit Widget.',
  ],
  android: [
    HOLD,
    'Tap Widgets, find Stramash, and drag a size into place.',
    'To give a widget its own options, tap it in the list above.',
  ],
  default: [
    'Widgets need Stramash on an iPhone or Android phone.',
    HOLD,
    'Open the list of widgets and choose Stramash.',
  ],
});

export function HowToAdd() {
  return (
    <Section icon="add" title="Add a widget">
      <Card className="gap-3 p-4">
        {STEPS.map((step, index) => (
          <View key={step} accessible className="flex-row items-center gap-3">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-pill bg-accent-tint">
              <Text weight="bold" tone="accent">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
