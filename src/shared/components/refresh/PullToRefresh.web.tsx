import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';

import { usePalette } from '@/shared/styles/theme';

import { Icon } from '../ui/Icon';
import { View } from '../ui/View';
import { useRefreshStatus } from './refreshStatus';
import { PULL_THRESHOLD, trackPull } from './trackPull';

const FURTHEST = PULL_THRESHOLD * 2;

/** `RefreshControl` does nothing in a browser, so this one follows touch events itself. */
export function PullToRefresh({ children }: Pick<ViewProps, 'children'>) {
  const { isPulling, pull } = useRefreshStatus();
  const { accent } = usePalette();
  const area = useRef(null);
  const [distance, setDistance] = useState(0);

  const release = useEffectEvent((isFarEnough: boolean) => {
    setDistance(0);
    if (isFarEnough) pull();
  });

  useEffect(() => {
    if (!area.current) return;
    return trackPull(area.current, { onMove: setDistance, onRelease: (far) => release(far) });
  }, []);

  const offset = isPulling ? PULL_THRESHOLD : Math.min(distance, FURTHEST);
  return (
    <View
      ref={area}
      className="flex-1 overflow-hidden"
      // Takes the touch from the row that it started on.
      onMoveShouldSetResponderCapture={() => distance > 0}
    >
      {children}
      {offset > 0 && (
        <View
          testID="pull-indicator"
          className="pointer-events-none absolute -top-10 size-10 items-center justify-center self-center rounded-pill border border-accent bg-bar"
          style={{ transform: [{ translateY: offset }, { rotate: `${offset * 4}deg` }] }}
        >
          {isPulling ? (
            <ActivityIndicator aria-label="Refreshing" color={accent} />
          ) : (
            <Icon name="refresh" tone={offset >= PULL_THRESHOLD ? 'accent' : 'muted'} />
          )}
        </View>
      )}
    </View>
  );
}
