import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { useReducedMotion, useTheme } from '../hooks/ui';
import { publicScreens } from './publicScreens';
import { Scene, StackEntry } from './Scene';
import { reachTabs } from './tabRouter';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator();

// On the web this keeps covered screens laid out, and Scene hides them.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

function PublicFrame({ navigation, children }) {
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;

  return <Scene frame={{ onBack, bottomInset: 0 }}>{children}</Scene>;
}

const stackScreen = (screen, Frame) => (
  <Stack.Screen
    key={screen.name}
    name={screen.name}
    component={screen.component}
    options={{ title: screen.title }}
    layout={({ route, navigation, children }) => (
      <StackEntry route={route}>
        <Frame screen={screen} navigation={navigation}>
          {children}
        </Frame>
      </StackEntry>
    )}
  />
);

/** One stack holds every screen, so a public page outlives a sign-in. */
export function RootStack({ app }) {
  const { colors } = useTheme();
  const isReduced = useReducedMotion();

  return (
    <Stack.Navigator
      UNSTABLE_router={reachTabs}
      screenOptions={{
        presentation,
        headerShown: false,
        animation: isReduced ? 'none' : 'slide_from_right',
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      {app && (
        <Stack.Group navigationKey={app.key}>
          <Stack.Screen
            name={TABS}
            component={app.Tabs}
            layout={(props) => <StackEntry {...props} />}
          />
          {app.screens
            .filter(({ tab }) => !tab)
            .map((screen) => stackScreen(screen, app.Frame))}
        </Stack.Group>
      )}

      {publicScreens
        .filter(({ signedOutOnly }) => !(app && signedOutOnly))
        .map((screen) => stackScreen(screen, PublicFrame))}
    </Stack.Navigator>
  );
}
