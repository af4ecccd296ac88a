import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { makeStyles } from '../hooks/ui';

// Screens see to the top and bottom. On its side, a phone's notch is here.
const SIDES = ['left', 'right'];

export function DeviceProviders({ children }) {
  const styles = useStyles();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaView edges={SIDES} style={styles.page}>
          {children}
        </SafeAreaView>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
