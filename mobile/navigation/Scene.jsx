import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../components/errors';
import { ScreenFrameContext } from '../components/ui';
import { TABS } from './tabs';

const SCREENS_KEPT_BELOW = 3;

const BuriedContext = createContext(false);

/**
 * A browser's stack grows with every click. Screens far down it are unmounted,
 * so that they stop fetching, and come back when Back reaches them.
 */
export function StackEntry({ route, children }) {
  const isBuried = useNavigationState(({ routes }) => {
    const above = routes.slice(
      routes.findIndex(({ key }) => key === route.key) + 1,
    );

    return (
      above.length > SCREENS_KEPT_BELOW ||
      above.some(({ name }) => name === TABS)
    );
  });

  return (
    <BuriedContext value={Platform.OS === 'web' && isBuried}>
      {children}
    </BuriedContext>
  );
}

/** Holds one screen, from the first time that it is shown. */
export function Scene({ frame, children }) {
  const isFocused = useIsFocused();
  const isBuried = useContext(BuriedContext);
  const [wasShown, setWasShown] = useState(isFocused);

  if (isFocused && !wasShown) setWasShown(true);
  if (!isFocused && (isBuried || !wasShown)) return null;

  return (
    <View style={[styles.scene, !isFocused && styles.covered]}>
      <ScreenFrameContext value={{ ...frame, isFocused }}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </ScreenFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },

  // Under `display: none` a FlashList has no height, and mounts every row.
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
