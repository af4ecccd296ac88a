import { Children } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { space } from '../../../styles';
import { RowInsetContext } from '../contexts';
import { Touchable } from '../controls/Touchable';
import { IconDisc } from '../display/IconDisc';
import { Titles } from '../display/Titles';
import { Row, Stack } from './Stack';
import { Surface } from './Surface';
import { useMeasuredWidth } from './useMeasuredWidth';

export function Card({
  title,
  subtitle,
  icon,
  tone,
  action,
  aside,
  footer,
  onPress,
  label,
  selected,
  padded = true,
  gap = 'md',
  style,
  children,
  ...rest
}) {
  const styles = useStyles();
  const [actionWidth, onActionLayout] = useMeasuredWidth(44);

  // A control can't sit inside another, so a pressable card's action floats.
  const floatsAction = Boolean(onPress && action);
  const bodyStyle = [styles.body, { gap: space[gap] }, padded && styles.padded];

  const placedAction = !!action && !floatsAction && (
    <Row gap="xs" style={styles.action}>
      {action}
    </Row>
  );

  const body = (
    <RowInsetContext value={padded ? 0 : null}>
      {Boolean(title || action) && (
        <Row
          style={[
            !padded && styles.ownPadding,
            !padded && Children.count(children) === 0 && styles.padded,
            floatsAction && { marginRight: actionWidth },
          ]}
        >
          {icon && <IconDisc icon={icon} tone={tone} />}
          <Titles
            title={title}
            hint={subtitle}
            variant="heading"
            level={onPress ? undefined : 2}
            aside={aside ?? placedAction}
          />
        </Row>
      )}

      {children}
    </RowInsetContext>
  );

  return (
    <Surface
      {...rest}
      selected={selected}
      style={[!padded && styles.clipped, style]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          aria-current={selected || undefined}
          feedback="fill"
          onPress={onPress}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}

      {floatsAction && (
        <Row gap="xs" onLayout={onActionLayout} style={styles.floating}>
          {action}
        </Row>
      )}
      {!!footer && <Stack style={styles.footer}>{footer}</Stack>}
    </Surface>
  );
}

const useStyles = makeStyles(({ radius, size }) => ({
  body: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  padded: { padding: space.lg },
  clipped: { overflow: 'hidden' },
  ownPadding: { paddingHorizontal: space.lg, paddingTop: space.lg },
  action: { flexShrink: 1, minHeight: size.touch, marginVertical: -10 },
  floating: {
    position: 'absolute',
    top: space.sm,
    right: space.md,
    minHeight: size.touch,
  },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
