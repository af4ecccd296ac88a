import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useLayout } from '../../../hooks/ui';
import { space } from '../../../styles';
import { IconButton } from '../controls/IconButton';
import { Gradient } from './Gradient';
import { Heading } from './Heading';
import { Row, Stack } from './Stack';
import { Surface } from './Surface';

export function ScreenHeader({
  onBack,
  leading,
  actions,
  bell,
  isHome,
  column,
  children,
  ...heading
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useLayout();
  const hasActions = Boolean(actions || bell);

  return (
    <Gradient
      style={[
        styles.header,
        isHome ? styles.home : styles.page,
        { paddingTop: insets.top + space.lg },
      ]}
    >
      <Stack style={[styles.content, isNarrow && styles.narrow, column]}>
        <Row gap="sm" style={styles.bar}>
          {onBack && (
            <IconButton
              variant="plain"
              icon="chevron-left"
              iconSize={30}
              label={t('Back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          {heading.centered && hasActions && !onBack && (
            <View style={styles.balance} />
          )}
          {leading}

          <Heading {...heading} level={1} style={styles.heading} />

          {hasActions && (
            <Row gap={isNarrow ? 'xs' : 'sm'}>
              {actions}
              {bell}
            </Row>
          )}
          {heading.centered && onBack && !hasActions && (
            <View style={styles.balance} />
          )}
        </Row>

        {children}
      </Stack>
    </Gradient>
  );
}

/** The header of a screen that is shown beside its list. */
export function PaneHeader({ leading, actions, children, ...heading }) {
  const styles = useStyles();

  return (
    <Surface style={styles.pane}>
      <Row wrap style={styles.bar}>
        {leading}
        <Heading {...heading} level={2} style={styles.paneHeading} />
        {!!actions && <Row gap="sm">{actions}</Row>}
      </Row>

      {children}
    </Surface>
  );
}

const useStyles = makeStyles(({ radius, size }) => ({
  header: { paddingBottom: space.lg },
  page: {
    zIndex: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  home: { paddingBottom: space.xl + radius.lg },
  content: { paddingHorizontal: space.xl },
  narrow: { paddingHorizontal: space.lg },
  bar: { minHeight: size.control },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  balance: { width: size.touch - space.lg },
  heading: { flex: 1 },
  pane: {
    gap: space.md,
    marginHorizontal: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  paneHeading: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
}));
