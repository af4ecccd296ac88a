import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { usePreferences } from '../../stores/preferences';
import { themes } from '../../styles';

// In a browser, useColorScheme subscribes again on every render of every
// component, and misses a change that falls in between.
const useSystem = create((set) => {
  Appearance.addChangeListener(set);

  return { colorScheme: Appearance.getColorScheme() };
});

export function useTheme() {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useSystem(({ colorScheme }) => colorScheme);
  const scheme = choice === 'system' ? system : choice;

  return scheme === 'dark' ? themes.dark : themes.light;
}

/** Makes a hook for styles that are built once for each theme. */
export function makeStyles(build) {
  const sheets = new Map();

  function sheetFor(theme) {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));

    return sheets.get(theme);
  }

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
