import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import type { ResolvedTable } from './lookup';
import { WIDGET_WORDING } from './wording';

/** "Live 16:50", "Updated 16:50", or on a later day "26 Dec 16:50": each fits every size. */
export function statusLabel(
  { updatedAt, live }: Pick<ResolvedTable, 'updatedAt' | 'live'>,
  now: number,
): string {
  if (!live && !isSameDay(updatedAt, now)) return format(updatedAt, 'd MMM HH:mm');
  return `${live ? WIDGET_WORDING.live : WIDGET_WORDING.updated} ${format(updatedAt, 'HH:mm')}`;
}
