import { Image } from 'react-native';

export function AppMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../../../assets/brand/mark.png')}
      style={{ width: size, height: size }}
    />
  );
}
