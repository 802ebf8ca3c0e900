import type { PropsWithChildren } from 'react';

import { Pulse } from '../motion/Pulse';
import { Card, dividerAbove } from '../ui/Card';
import { View } from '../ui/View';

export function Skeleton({ children }: PropsWithChildren) {
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label="Loading" className="gap-3">
        {children}
      </View>
    </Pulse>
  );
}

export function SkeletonRows({ count, rowClass = 'h-11' }: { count: number; rowClass?: string }) {
  return (
    <Card>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`flex-row items-center gap-3 px-4 ${rowClass} ${dividerAbove(index)}`}
        >
          <View className="size-6 rounded-pill bg-raised" />
          <View className={`h-3 rounded-pill bg-raised ${index % 2 ? 'w-20' : 'w-28'}`} />
          <View className="ml-auto h-3 w-20 rounded-pill bg-raised" />
        </View>
      ))}
    </Card>
  );
}
