import { Asset } from 'expo-asset';

const ABOVE_GRADIENTS = { position: 'relative' } as const;

// react-native-web's Image is three elements that render three times and measure themselves.
export function BadgeImage({ source, size }: { source: number; size: number }) {
  return (
    <img
      alt=""
      style={ABOVE_GRADIENTS}
      src={Asset.fromModule(source).uri}
      width={size}
      height={size}
      draggable={false}
    />
  );
}
