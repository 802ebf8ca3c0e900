import { styled } from 'nativewind';
import type { ComponentType, ReactElement } from 'react';

import { useScheme } from './theme';

// NativeWind's runtime works out a view's style again at every render, and holds on to the view
// after it has gone. So it is asked once for each list of classes, and views share the answer.
// That rules out classes which depend on a view's own state, such as `active:`.
const styles = new Map<string, object | undefined>();

function remember({ id, style }: { id: string; style?: object }) {
  styles.set(id, style);
  return null;
}

const Resolve = styled(remember, { className: 'style' });

interface Drawing<Props> {
  Base: ComponentType<Props>;
  props: Props;
}

function Draw<Props extends { style?: unknown }>({
  Base,
  props,
  id,
}: Drawing<Props> & { id: string }) {
  return <Base {...props} style={[styles.get(id), props.style]} />;
}

function Classed<Props extends object>({
  classes,
  ...drawing
}: Drawing<Props> & { classes: string }) {
  const id = `${useScheme()} ${classes}`;
  // Siblings render in order, so the style is known by the time that it is drawn.
  return (
    <>
      {!styles.has(id) && <Resolve key={id} id={id} className={classes} />}
      <Draw id={id} {...drawing} />
    </>
  );
}

export function withClasses<Props extends { style?: unknown }>(
  Base: ComponentType<Props>,
  classes: string,
  props: Props,
): ReactElement {
  return <Classed Base={Base} classes={classes} props={props} />;
}
