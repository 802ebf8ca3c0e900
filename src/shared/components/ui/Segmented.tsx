import { useRoom } from '@/shared/hooks/useRoom';
import { haptics } from '@/shared/utils/haptics';

import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Read out in place of an abbreviated label. */
  spoken?: string;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>) {
  const isTight = useRoom().appWidth / segments.length < 88;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-md bg-raised px-0.5">
      {segments.map((segment) => {
        const isChosen = segment.value === value;
        return (
          <Tap
            key={segment.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={segment.spoken ?? segment.label}
            className="min-h-11 flex-1 px-0.5 py-1"
            onPress={() => {
              if (isChosen) return;
              haptics.select();
              onChange(segment.value);
            }}
          >
            <View className={`grow justify-center rounded-sm ${isChosen ? 'bg-lime' : ''}`}>
              <Text
                size={isTight ? 'xs' : 'sm'}
                weight={isChosen ? 'bold' : 'semibold'}
                tone={isChosen ? 'onlime' : 'muted'}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {segment.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
