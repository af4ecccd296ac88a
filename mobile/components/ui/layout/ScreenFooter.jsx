import { use, useEffect, useState } from 'react';
import { View } from 'react-native';

import { makeStyles, useLayout } from '../../../hooks/ui';
import { keepFooterClear } from '../../../stores/feedback';
import { space } from '../../../styles';
import { PaneContext, ScreenFrameContext } from '../contexts';
import { Stack } from './Stack';

/** `covered` is the height that the tab bar or the home bar takes from it. */
export function ScreenFooter({ column, covered, children }) {
  const styles = useStyles();
  const { gutter } = useLayout();
  const { isFocused } = use(ScreenFrameContext);
  const isPane = use(PaneContext);
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused ? keepFooterClear(height) : undefined),
    [isFocused, height],
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        isPane ? styles.pane : { paddingBottom: covered + space.md },
      ]}
    >
      <Stack
        gap="sm"
        style={[column, { paddingHorizontal: isPane ? space.md : gutter }]}
      >
        {children}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  footer: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pane: {
    marginHorizontal: space.sm,
    marginBottom: space.xl,
    borderWidth: 1,
    borderRadius: radius.md,
  },
}));
