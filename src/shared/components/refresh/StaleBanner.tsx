import { updatedAgo } from '@/shared/utils/updatedTime';

import { Banner } from '../feedback/Banner';
import { useRefreshStatus } from './refreshStatus';

export function StaleBanner() {
  const { fetchedAt, now, mayBeOutOfDate, isOnline } = useRefreshStatus();
  if (fetchedAt === null || !mayBeOutOfDate) return null;
  return (
    <Banner
      icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
      text={`Data may be out of date — last updated ${updatedAgo(fetchedAt, now)}.`}
      className="mb-2"
    />
  );
}
