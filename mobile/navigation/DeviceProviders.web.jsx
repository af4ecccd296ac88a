/** A browser sees to gestures, and moves the page for its keyboard. */
export const DeviceProviders = ({ children }) => children;
