import { Switch } from 'react-native';

import { PALETTES } from '@/shared/styles/palette';
import { usePalette } from '@/shared/styles/theme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// The second is react-native-web's own, without which the thumb turns teal.
const THUMB = { thumbColor: PALETTES.light.card, activeThumbColor: PALETTES.light.card };

export function Toggle({ label, value, onChange }: Props) {
  const palette = usePalette();
  return (
    <Switch
      // A native switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: palette['zone-top'], false: palette.muted }}
      style={{ alignSelf: 'center' }}
      {...THUMB}
    />
  );
}
