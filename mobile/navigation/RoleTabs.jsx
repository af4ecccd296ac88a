import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';

import { CentreButton, Tab, TabBar } from '../components/navigation';
import { useMe } from '../hooks/data';
import { useScreenLink, useScreens } from '../hooks/navigation';
import { useLayout } from '../hooks/ui';
import { extensions } from './registry';
import { SignedInFrame } from './SignedInFrame';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator();

const [useCentreAction] = extensions('useCentreAction');

const CentreAction = () => <CentreButton {...useCentreAction()} />;

function ScreenTab({ as: Button, screen, active, navigation }) {
  return <Button {...useScreenLink(screen, navigation)} active={active} />;
}

function RoleTabBar({ places, state, navigation }) {
  const tabAt = (index, as = Tab) =>
    places[index] && (
      <ScreenTab
        key={index}
        as={as}
        screen={places[index]}
        active={places[index].name === state.routes[state.index].name}
        navigation={navigation}
      />
    );

  const hasAction = useMe().role === 'driver' && useCentreAction;

  return (
    <TabBar
      left={[tabAt(0), tabAt(1)]}
      centre={hasAction ? <CentreAction /> : tabAt(2, CentreButton)}
      right={[tabAt(3), tabAt(4)]}
    />
  );
}

export function RoleTabs() {
  const { role } = useMe();
  const { isWide } = useLayout();
  const screens = useScreens();

  const places = TABS_BY_ROLE[role].map((name) =>
    screens.find((screen) => screen.name === name),
  );

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWide && <RoleTabBar places={places} {...props} />}
    >
      {places.filter(Boolean).map((screen) => (
        <Tabs.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component}
          options={{ title: screen.title }}
          layout={({ children }) => (
            <SignedInFrame screen={screen}>{children}</SignedInFrame>
          )}
        />
      ))}
    </Tabs.Navigator>
  );
}
