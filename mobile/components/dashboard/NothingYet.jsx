import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../ui';

/** An empty state in the middle of whatever room its card has. */
export function NothingYet(state) {
  return (
    <View style={styles.room}>
      <EmptyState compact tone="muted" {...state} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: 'center' },
});
