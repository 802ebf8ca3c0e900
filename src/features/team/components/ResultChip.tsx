import type { Result } from '@/league/fixtures';
import { Text } from '@/shared/components/ui/Text';
import { View } from '@/shared/components/ui/View';
import { RESULT_TINT, TINT_CLASS } from '@/shared/styles/tones';

export const RESULT_WORD: Record<Result, string> = { W: 'Won', D: 'Drew', L: 'Lost' };

export function ResultChip({ result, className }: { result: Result; className: string }) {
  const tint = RESULT_TINT[result];
  return (
    <View className={`items-center justify-center rounded-sm ${TINT_CLASS[tint]} ${className}`}>
      <Text weight="extrabold" tone={tint}>
        {result}
      </Text>
    </View>
  );
}
