import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';

/** Not a Pressable, which would take the focus that belongs in the dialog. */
export function Backdrop({ onPress }) {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={styles.backdrop}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
