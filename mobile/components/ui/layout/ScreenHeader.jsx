import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../../hooks/ui';
import { space } from '../../../styles';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Gradient } from './Gradient';
import { Row, Stack } from './Stack';
import { Surface } from './Surface';

function Heading({ eyebrow, title, subtitle, centered, level, style }) {
  const align = centered ? 'center' : undefined;

  return (
    <View style={style}>
      {!!eyebrow && (
        <Text tone="muted" align={align} numberOfLines={1}>
          {eyebrow}
        </Text>
      )}
      {!!title && (
        <Text variant="title" level={level} align={align} numberOfLines={2}>
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text tone="muted" align={align} numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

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
  const hasActions = Boolean(actions || bell);

  return (
    <Gradient
      style={[
        styles.header,
        isHome ? styles.home : styles.page,
        { paddingTop: insets.top + space.lg },
      ]}
    >
      <Stack style={[styles.content, column]}>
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
            <Row gap="sm">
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
