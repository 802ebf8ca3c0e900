import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { Sheet } from './Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({ detail, confirmLabel, onConfirm, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      {(dismiss) => (
        <View className="gap-3">
          <Text tone="muted" className="mb-3">
            {detail}
          </Text>
          <Button
            look="danger"
            icon="trash-outline"
            label={confirmLabel}
            onPress={() => {
              onConfirm();
              dismiss();
            }}
          />
          <Button look="plain" label="Cancel" onPress={dismiss} />
        </View>
      )}
    </Sheet>
  );
}
