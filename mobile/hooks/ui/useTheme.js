import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '../../stores/preferences';
import { themes } from '../../styles';

export function useTheme() {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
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
