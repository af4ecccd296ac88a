import { Platform } from 'react-native';

import { TAB_LOOKS, TABS } from './tabs';

// A phone returns to its tabs. A browser stacks them, so that its Back button
// retraces every step.
const pop = Platform.OS !== 'web';

/** Lets a stacked screen reach a tab by name, like any other screen. */
export const reachTabs = (stackRouter) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const isTab = name in TAB_LOOKS && !state.routeNames.includes(name);

    const payload = { name: TABS, params: { screen: name, params }, pop };

    return stackRouter.getStateForAction(
      state,
      isTab ? { ...action, payload } : action,
      options,
    );
  },
});
