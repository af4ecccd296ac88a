import { Platform, RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { usePullToRefresh, useTheme } from '../../../hooks/ui';

const IS_WEB = Platform.OS === 'web';

/** A scroll view that a keyboard can scroll and a thumb can pull to refresh. */
export function Scroller({ onRefresh, style, ...rest }) {
  const { colors } = useTheme();
  const pull = usePullToRefresh(onRefresh);

  const refreshControl =
    onRefresh && !IS_WEB ? (
      <RefreshControl
        {...pull}
        tintColor={colors.brand}
        colors={[colors.brand]}
      />
    ) : undefined;

  return (
    <ScrollView
      tabIndex={IS_WEB ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={[styles.scroller, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -2 },
});
