import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/ui';
import { Stack } from './Stack';
import { useMeasuredWidth } from './useMeasuredWidth';

const NARROWEST_COLUMN = 320;

/** Side by side where there is room, which a pane of a wide screen may lack. */
export function Columns({ weights = [], gap = 'md', children }) {
  const layout = useLayout();
  const [width, onLayout] = useMeasuredWidth(layout.width);

  const columns = Children.toArray(children);
  const fits = layout.isWide && width >= columns.length * NARROWEST_COLUMN;

  return (
    <Stack gap={gap} onLayout={onLayout} style={fits && styles.sideBySide}>
      {columns.map((column, index) => (
        <Stack key={column.key} gap={gap} flex={fits && (weights[index] ?? 1)}>
          {column}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
});
