import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { withClasses } from '@/shared/styles/withClasses';

export type TapProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

const styles = StyleSheet.create({ held: { opacity: 0.6 } });

function Dimming({ style, ...props }: TapProps) {
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && styles.held]} {...props} />
  );
}

/** Anything that can be tapped. It dims while pressed. */
export function Tap({ className = '', ...props }: TapProps) {
  return withClasses(Dimming, className, props);
}
