import { ScrollView, type ScrollViewProps } from 'react-native';

import { useContentPadding } from './useContentPadding';

export function PageScroll(props: Pick<ScrollViewProps, 'children' | 'refreshControl'>) {
  const padding = useContentPadding();
  return <ScrollView contentContainerStyle={{ flexGrow: 1, ...padding }} {...props} />;
}
