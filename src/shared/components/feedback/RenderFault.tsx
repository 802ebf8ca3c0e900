import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { Message } from './Message';

export function RenderFault({ resetErrorBoundary }: FallbackProps) {
  return (
    <Message
      icon="warning-outline"
      tint="warn"
      title="Something went wrong"
      detail="Your picks and settings are safe."
    >
      <Button label="Back to Tables" onPress={() => resetErrorBoundary()} />
    </Message>
  );
}
