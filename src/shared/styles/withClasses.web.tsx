import type { ComponentType, ReactElement } from 'react';

const styles = new Map<string, object>();

/** `$$css` is how react-native-web takes class names. It merges a style that it has seen faster. */
export function withClasses<Props extends { style?: unknown }>(
  Base: ComponentType<Props>,
  classes: string,
  props: Props,
): ReactElement {
  if (!styles.has(classes)) styles.set(classes, { $$css: true, classes });
  return <Base {...props} style={[styles.get(classes), props.style]} />;
}
