import { create } from 'zustand';

/** A place to go, which waits until navigation is ready for it. */
export const useDestination = create(() => ({ destination: null }));

/** Opens one of the app's paths. With `replace`, Back won't return here. */
export const openPath = (path, { replace = false } = {}) =>
  useDestination.setState({ destination: { path, replace } });

export const clearDestination = () =>
  useDestination.setState({ destination: null });
