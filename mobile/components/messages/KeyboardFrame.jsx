import { use } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrameContext } from '../ui';

/** Keeps the composer on top of the keyboard, frame by frame. */
export function KeyboardFrame({ children }) {
  const { bottomInset = 0 } = use(ScreenFrameContext);
  const insets = useSafeAreaInsets();

  // The keyboard covers the tab bar and the home bar, which need no room then.
  const covered = Math.max(bottomInset, insets.bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-covered}
      style={styles.frame}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
