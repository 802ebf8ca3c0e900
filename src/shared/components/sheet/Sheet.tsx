import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { OpenSheet, type SheetProps } from './OpenSheet';

export function Sheet({ isOpen, ...sheet }: SheetProps & { isOpen: boolean }) {
  const navigator = use(NavigationContainerRefContext);
  const { onClose } = sheet;

  // A widget's link must not land underneath a sheet that was left open.
  useEffect(
    () => (isOpen ? navigator?.addListener('state', onClose) : undefined),
    [isOpen, navigator, onClose],
  );

  return isOpen ? <OpenSheet {...sheet} /> : null;
}
