export { HeaderButton } from './HeaderButton';
export { Sidebar, SidebarItem } from './Sidebar';
export { CentreButton, Tab, TabBar } from './TabBar';
