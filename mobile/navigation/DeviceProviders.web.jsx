/**
 * A browser moves the page for its keyboard, and a list that drags brings its
 * own gesture root, which keeps both libraries out of the first bundle.
 */
export const DeviceProviders = ({ children }) => children;
