import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRoom } from '@/shared/hooks/useRoom';
import { ThemeScope, useScheme } from '@/shared/styles/theme';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** As a function, it is given a way to slide the sheet shut. */
  children: ReactNode | ((dismiss: () => void) => ReactNode);
}

const SLIDE = { duration: 240 };
const PADDING = 24;

function Scrim(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={0.6}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

// Our own ground and handle, since the library's announce themselves as sliders.
function Ground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-sheet bg-card" style={style} />;
}

function Handle() {
  return (
    <View className="items-center py-3">
      <View className="h-1 w-10 rounded-pill bg-muted opacity-40" />
    </View>
  );
}

export function OpenSheet({ title, onClose, children }: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const [isLeaving, setLeaving] = useState(false);
  const insets = useSafeAreaInsets();
  const marginHorizontal = (useWindowDimensions().width - useRoom().appWidth) / 2;
  const dismiss = () => setLeaving(true);
  const finishLeaving = useEffectEvent(onClose);

  // The library can drop a close that comes while the sheet is still opening, so we time the exit.
  useEffect(() => {
    if (!isLeaving) return;
    sheet.current?.forceClose();
    const timer = setTimeout(() => finishLeaving(), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isLeaving]);

  // The modal gives the sheet Android's back button and a screen reader's whole attention.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <ThemeScope scheme={useScheme()}>
        <GestureHandlerRootView>
          <BottomSheet
            ref={sheet}
            enablePanDownToClose
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            topInset={insets.top + PADDING}
            containerStyle={{ marginHorizontal }}
            backdropComponent={Scrim}
            backgroundComponent={Ground}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View
                className="px-6"
                style={{ paddingBottom: insets.bottom + PADDING }}
                onAccessibilityEscape={dismiss}
                // A view with only padding would be flattened away, and its handler with it.
                collapsable={false}
              >
                <View className="-mr-3 flex-row items-center">
                  <Text role="heading" size="xl" weight="bold" className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" onPress={dismiss} />
                </View>
                {typeof children === 'function' ? children(dismiss) : children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </ThemeScope>
    </Modal>
  );
}
