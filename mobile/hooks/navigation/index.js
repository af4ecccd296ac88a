export { useLeaveGuard } from './useLeaveGuard';
export { useScreenLink } from './useScreenLink';
export { ScreensContext, useScreens } from './useScreens';
export { useTabBarHeight } from './useTabBarHeight';
