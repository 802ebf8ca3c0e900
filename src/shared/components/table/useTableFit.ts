import { useRoom } from '@/shared/hooks/useRoom';

const NARROW_SHARE = 0.82;

/** Sizes a table's cells so that no column is ever lost: tighter when narrow, then on a second line. */
export function useTableFit() {
  const { isNarrow, isStacked, fontScale } = useRoom();
  const isTight = isNarrow && !isStacked;
  const scale = fontScale * (isTight ? NARROW_SHARE : 1);
  return {
    isStacked,
    badgeSize: isTight ? 20 : 24,
    textSize: isNarrow ? 'xs' : 'sm',
    strongSize: isNarrow ? 'sm' : 'md',
    positionStyle: { minWidth: 28 * scale },
    cellStyle: (width: number) => (isStacked ? { flex: width } : { width: width * scale }),
  } as const;
}

export type TableFit = ReturnType<typeof useTableFit>;
