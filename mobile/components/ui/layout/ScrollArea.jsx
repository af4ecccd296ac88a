import { StyleSheet } from 'react-native';

import { space } from '../../../styles';
import { useBottomClearance } from '../contexts';
import { Scroller } from './Scroller';

export function ScrollArea({ gap = 'md', style, ...rest }) {
  const paddingBottom = useBottomClearance();

  return (
    <Scroller
      style={[styles.area, style]}
      contentContainerStyle={[
        styles.content,
        { gap: space[gap], paddingBottom },
      ]}
      {...rest}
    />
  );
}

// The area reaches past its column, so that it doesn't cut off cards' shadows.
const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: -space.sm, marginTop: -space.xs },
  content: { paddingHorizontal: space.sm, paddingTop: space.xs },
});
