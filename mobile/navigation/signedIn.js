/** The entry of the signed-in bundle. Only a dynamic import may name it. */
import { Background } from './Background';
import { screensFor } from './registry';
import { RoleSidebar } from './RoleSidebar';
import { RoleTabs } from './RoleTabs';
import { SignedInFrame } from './SignedInFrame';

export const appFor = (role) => ({
  role,
  screens: screensFor(role),
  Tabs: RoleTabs,
  Sidebar: RoleSidebar,
  Frame: SignedInFrame,
  Background,
});
