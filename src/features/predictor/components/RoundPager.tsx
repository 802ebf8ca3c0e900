import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { DivisionData } from '@/league/types';
import { View } from '@/shared/components/ui/View';
import { useRoom } from '@/shared/hooks/useRoom';

import type { PagerPage } from '../services/pages';
import { RoundPage } from './RoundPage';

interface Props {
  data: DivisionData;
  pages: readonly PagerPage[];
  index: number;
  onTurn: (roundNumber: number) => void;
}

const STAY_PUT = { disabled: true };
const keyOf = (page: PagerPage) => page.title;

function Pages({ data, pages, index, onTurn }: Props) {
  const { appWidth, gutter } = useRoom();
  const list = useRef<FlashListRef<PagerPage>>(null);
  const inView = useRef(index);

  // An arrow jumps rather than slides, so the pages that it passes are never taken for a swipe.
  useEffect(() => {
    if (inView.current === index) return;
    inView.current = index;
    list.current?.scrollToOffset({ offset: index * appWidth, animated: false });
  }, [appWidth, index]);

  const followSwipe = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const nearest = Math.round(nativeEvent.contentOffset.x / appWidth);
    const page = pages[nearest];
    if (!page || nearest === inView.current) return;
    inView.current = nearest;
    onTurn(page.number);
  };

  return (
    <FlashList
      ref={list}
      testID="round-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      renderScrollComponent={ScrollView}
      maintainVisibleContentPosition={STAY_PUT}
      // The list returns here for its first 100 ms, so this must follow an early turn.
      initialScrollIndex={index}
      drawDistance={appWidth / 2}
      onScroll={followSwipe}
      scrollEventThrottle={16}
      data={pages}
      keyExtractor={keyOf}
      renderItem={({ item, index: at }) => (
        <View
          className="web:snap-start web:snap-always"
          style={{ width: appWidth, paddingHorizontal: gutter }}
        >
          <RoundPage round={item.round} standings={data.standings} isInView={at === index} />
        </View>
      )}
    />
  );
}

export function RoundPager(props: Props) {
  const { appWidth, gutter } = useRoom();
  // Offsets mean nothing once the pages or their width change, so the list starts afresh.
  const layout = [appWidth, props.data.divisionId, ...props.pages.map(keyOf)].join();
  return (
    <View style={{ marginHorizontal: -gutter }}>
      <Pages key={layout} {...props} />
    </View>
  );
}
