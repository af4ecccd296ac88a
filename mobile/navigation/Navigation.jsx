import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadFailed } from '../components/errors';
import { FeedbackHost } from '../components/ui';
import { ScreensContext, useTabBarHeight } from '../hooks/navigation';
import { useTheme } from '../hooks/ui';
import { clearDestination, useDestination } from '../stores/destination';
import { createLinking } from './linking';
import { RootStack } from './RootStack';
import { useSignedInApp } from './useSignedInApp';

function useNavigationTheme() {
  const { isDark, colors } = useTheme();

  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;

    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [isDark, colors]);
}

/** Goes wherever `openPath` asked, once the screens for it are there. */
function useOpenedPaths(navigation, linking, isReady) {
  const { destination } = useDestination();

  useEffect(() => {
    if (!destination || !isReady) return;

    const state = linking.getStateFromPath(destination.path);

    clearDestination();

    if (destination.replace) navigation.resetRoot(state);
    else navigation.dispatch(linking.getActionFromState(state));
  }, [destination, isReady, linking, navigation]);
}

export function Navigation({ realtime, splash, onReady }) {
  const { t } = useTranslation();
  const { app, isLoading, hasFailed } = useSignedInApp();
  const { destination } = useDestination();
  const navigation = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const tabBar = useTabBarHeight();
  const [screenName, setScreenName] = useState(null);

  const linking = useMemo(() => createLinking(app?.screens), [app]);

  useOpenedPaths(navigation, linking, Boolean(screenName) && !isLoading);

  // A public page carries on without the signed-in code, until it leads there.
  if (isLoading && hasFailed && (destination || !screenName))
    return <LoadFailed splash={splash} />;

  // The first address is read once, so it waits for the screens it may name.
  if (isLoading && !screenName) return splash;

  const noteScreen = () => setScreenName(navigation.getCurrentRoute().name);
  const isOnTab = app?.screens.some(
    ({ name, tab }) => tab && name === screenName,
  );
  const formatter = (options) =>
    options?.title ? `${t(options.title)} · Curbloop` : 'Curbloop';

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      fallback={splash}
      documentTitle={{ formatter }}
      onStateChange={noteScreen}
      onReady={() => {
        noteScreen();
        onReady();
      }}
    >
      <ScreensContext value={app?.screens}>
        <View style={styles.row}>
          {app && (
            <app.Sidebar
              key={app.key}
              screenName={screenName}
              navigation={navigation}
            />
          )}

          <View style={styles.content}>
            <RootStack app={app} />
          </View>
        </View>

        {app && <app.Background key={app.key} realtime={realtime} />}
      </ScreensContext>

      <FeedbackHost bottomInset={isOnTab ? tabBar.covered : 0} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
