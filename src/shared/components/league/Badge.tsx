import type { ClubIdentity } from '@/league/clubs';
import { BADGES } from '@/shared/assets/badges';

import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { BadgeImage } from './BadgeImage';

const LARGEST_SMALL_BADGE = 24;

interface Props {
  club: Pick<ClubIdentity, 'badgeAsset' | 'code'>;
  size: number;
}

/** Decorative: the club's name is always beside it. */
export function Badge({ club, size }: Props) {
  const images = club.badgeAsset === null ? undefined : BADGES[club.badgeAsset];
  if (images) {
    const source = size > LARGEST_SMALL_BADGE ? images.large : images.small;
    return <BadgeImage source={source} size={size} />;
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-pill bg-raised"
      style={{ width: size, height: size }}
    >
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
