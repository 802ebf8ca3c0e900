import { createContext, use } from 'react';

/** How current the division on screen is. Kept apart from its data, so a 304 redraws no row. */
export interface RefreshStatus {
  fetchedAt: number | null;
  now: number;
  mayBeOutOfDate: boolean;
  isOnline: boolean;
  isPulling: boolean;
  /** With nothing cached: a table is on its way. */
  isExpectingData: boolean;
  pull(): void;
}

export const RefreshStatusContext = createContext<RefreshStatus | null>(null);

export function useRefreshStatus(): RefreshStatus {
  const status = use(RefreshStatusContext);
  if (!status) throw new Error('This screen needs a DivisionProvider above it.');
  return status;
}
