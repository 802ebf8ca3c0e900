import type { PropsWithChildren } from 'react';

import { Message } from '../feedback/Message';
import { Skeleton } from '../feedback/Skeleton';
import { Button } from '../ui/Button';
import { useRefreshStatus } from './refreshStatus';

/** A division with nothing cached. The children are its skeleton, shown while a table may come. */
export function NoDataYet({ children }: PropsWithChildren) {
  const { isExpectingData, isOnline, pull } = useRefreshStatus();
  if (isExpectingData) return <Skeleton>{children}</Skeleton>;
  return (
    <Message
      icon="cloud-offline-outline"
      tint="muted"
      title="No table yet — connect to load standings"
      detail={
        isOnline
          ? "This division didn't load. Try again in a moment."
          : 'Once it has loaded, it stays on your phone for when you have no signal.'
      }
    >
      <Button icon="refresh" label="Retry" className="min-w-32" onPress={pull} />
    </Message>
  );
}
