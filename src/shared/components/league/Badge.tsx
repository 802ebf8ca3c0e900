import { Image } from 'react-native';

import type { ClubIdentity } from '@/league/clubs';
import { BADGES } from '@/shared/assets/badges';

import { Text } from '../ui/Text';
import { View } from '../ui/View';

const LARGEST_SMALL_BADGE = 24;

interface Props {
  club: Pick<ClubIdentity, 'badgeAsset' | 'code'>;
  size: number;
}

/** Decorative: the club's name is always beside it. */
export function Badge({ club, size }: Props) {
  const images = club.badgeAsset === null ? undefined : BADGES[club.badgeAsset];
  const box = { width: size, height: size };
  if (images) {
    const source = size > LARGEST_SMALL_BADGE ? images.large : images.small;
    return <Image aria-hidden source={source} fadeDuration={0} style={box} />;
  }
  return (
    <View aria-hidden className="items-center justify-center rounded-pill bg-raised" style={box}>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size }}
      >
        {club.code}
      </Text>
    </View>
  );
}
