import { use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useLayout } from '../../../hooks/ui';
import { size, space } from '../../../styles';
import { ClearanceContext, PaneContext, ScreenFrameContext } from '../contexts';
import { ScreenFooter } from './ScreenFooter';
import { PaneHeader, ScreenHeader } from './ScreenHeader';
import { Scroller } from './Scroller';
import { useSystemBack } from './useSystemBack';
import { Stack } from './Stack';

const WIDTHS = { readable: size.readable, wide: size.widest, full: '100%' };

export function Screen({
  title,
  subtitle,
  eyebrow,
  leading,
  actions,
  header,
  variant = 'page',
  centered,
  width = 'readable',
  scroll = true,
  footer,
  onRefresh,
  onBack,
  avoidKeyboard = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const frame = use(ScreenFrameContext);
  const isPane = use(PaneContext);

  useSystemBack(onBack);

  const isHome = variant === 'home' && !isPane;
  const gutter = isPane ? space.sm : layout.gutter;
  const covered = Math.max(frame.bottomInset ?? 0, insets.bottom);
  const clearance = (footer ? 0 : covered) + layout.gutter;

  const heading = { title, subtitle, eyebrow, leading, actions };
  const column = [styles.column, { maxWidth: WIDTHS[isPane ? 'full' : width] }];
  const padding = {
    paddingHorizontal: gutter,
    paddingTop: isPane ? space.md : gutter,
  };

  const content = (
    <Stack
      style={[
        column,
        padding,
        scroll ? { flexGrow: 1, paddingBottom: clearance } : styles.fill,
      ]}
    >
      {!isPane && frame.banner}
      {children}
    </Stack>
  );

  return (
    <KeyboardAvoidingView
      role={isPane ? undefined : 'main'}
      behavior={avoidKeyboard && !isPane ? 'padding' : undefined}
      style={isPane ? styles.pane : styles.screen}
    >
      {isPane ? (
        <PaneHeader {...heading}>{header}</PaneHeader>
      ) : (
        <ScreenHeader
          {...heading}
          centered={centered}
          isHome={isHome}
          column={column}
          onBack={onBack === undefined ? frame.onBack : onBack}
          bell={isHome && frame.bell}
        >
          {header}
        </ScreenHeader>
      )}

      <ClearanceContext value={clearance}>
        <View style={[styles.fill, isHome && styles.risen]}>
          {scroll ? (
            <Scroller
              ref={scrollRef}
              onRefresh={onRefresh}
              contentContainerStyle={styles.grow}
            >
              {content}
            </Scroller>
          ) : (
            content
          )}
        </View>
      </ClearanceContext>

      {!!footer && (
        <ScreenFooter column={column} covered={covered}>
          {footer}
        </ScreenFooter>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  pane: { flex: 1, marginHorizontal: -space.sm },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  risen: {
    marginTop: -radius.lg,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
}));
