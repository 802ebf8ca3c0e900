import { Text } from '../ui/Text';
import { View } from '../ui/View';
import type { Column } from './columns';
import { useTableFit } from './useTableFit';

/** Hidden from screen readers, for which each row names its own figures. */
export function TableHead<Row>({ columns }: { columns: readonly Column<Row>[] }) {
  const fit = useTableFit();
  return (
    <View
      aria-hidden
      className="min-h-7.5 flex-row items-center rounded-t-lg border border-b-0 border-line bg-card px-1"
    >
      {!fit.isStacked && (
        <Text size="xs" weight="semibold" tone="muted" className="flex-1 pl-2.5">
          Club
        </Text>
      )}
      {columns.map(({ heading, width, isStrong }) => (
        <Text
          key={heading}
          size="xs"
          weight="semibold"
          tone={isStrong ? 'accent' : 'muted'}
          className="text-center"
          style={fit.cellStyle(width)}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}
