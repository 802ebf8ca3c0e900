import { Image } from 'react-native';

export function BadgeImage({ source, size }: { source: number; size: number }) {
  return (
    <Image aria-hidden source={source} fadeDuration={0} style={{ width: size, height: size }} />
  );
}
