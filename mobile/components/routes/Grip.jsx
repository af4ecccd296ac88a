import { StyleSheet, View } from 'react-native';

import { size } from '../../styles';
import { Icon } from '../ui';

/** What a row is dragged by. A fixed row keeps the space, so that all line up. */
export function Grip({ isFixed, style, ...rest }) {
  return (
    <View testID="drag-handle" style={[styles.grip, style]} {...rest}>
      {!isFixed && <Icon name="drag" tone="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: size.touch,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
