import { StyleSheet, View } from 'react-native';

import { space } from '../../styles';
import { Card } from '../ui';
import { Explanation } from './Explanation';

/** A card as tall as its neighbour. With a `method`, it explains itself. */
export function FigureCard({ title, method, ...card }) {
  return (
    <Card
      {...card}
      title={title}
      style={styles.card}
      action={
        method && (
          <View style={styles.corner}>
            <Explanation title={title} method={method} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  corner: { marginRight: -space.md },
});
