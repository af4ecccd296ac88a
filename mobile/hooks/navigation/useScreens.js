import { createContext, useContext } from 'react';

export const ScreensContext = createContext();

/** The registered screens that the signed-in role may open. */
export const useScreens = () => useContext(ScreensContext);
