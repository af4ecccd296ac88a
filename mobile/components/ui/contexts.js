import { createContext, use } from 'react';

/** From navigation: `{ onBack, bottomInset, banner, bell, isFocused }`. */
export const ScreenFrameContext = createContext({});

/** True on the gradient, where text and controls are white. */
export const OnHeaderContext = createContext(false);

/** True in the detail side of a SplitView. */
export const PaneContext = createContext(false);

/** The side padding of rows, which a plain Menu leaves to its parent. */
export const RowInsetContext = createContext(null);

/** Submits the form that a field is in. */
export const SubmitContext = createContext(undefined);

export const ClearanceContext = createContext(0);

/** The padding that lets a list's last row scroll clear of the tab bar. */
export const useBottomClearance = () => use(ClearanceContext);
