import type { Ref } from 'react';
import { View as PlainView, type ViewProps } from 'react-native';

import { withClasses } from '@/shared/styles/withClasses';

export function View({ className = '', ...props }: ViewProps & { ref?: Ref<PlainView> }) {
  return withClasses(PlainView, className, props);
}
