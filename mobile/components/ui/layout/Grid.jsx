import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/ui';
import { space } from '../../../styles';
import { useMeasuredWidth } from './useMeasuredWidth';

export function Grid({
  minWidth = 150,
  maxColumns = Infinity,
  columns,
  gap = 'md',
  children,
}) {
  const layout = useLayout();
  const [width, onLayout] = useMeasuredWidth(layout.width - 2 * layout.gutter);

  const between = space[gap];
  const fitting = Math.floor((width + between) / (minWidth + between));
  const count = columns ?? Math.max(1, Math.min(fitting, maxColumns));

  // Rounded down, so that a full row never wraps its last cell.
  const cell = {
    width: `${Math.floor(10000 / count) / 100}%`,
    padding: between / 2,
  };

  return (
    <View onLayout={onLayout}>
      <View style={[styles.cells, { margin: -between / 2 }]}>
        {Children.toArray(children).map((child) => (
          <View key={child.key} style={cell}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
});
