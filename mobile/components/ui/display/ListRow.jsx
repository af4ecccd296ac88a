import { use } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { space } from '../../../styles';
import { RowInsetContext } from '../contexts';
import { Touchable } from '../controls/Touchable';
import { Surface } from '../layout/Surface';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Titles } from './Titles';

export function ListRow({
  title,
  hint,
  icon,
  tone,
  leading,
  value,
  valueHint,
  valueTone,
  trailing,
  children,
  onPress,
  onLongPress,
  label,
  selected,
  danger,
  disabled,
  lines,
  card,
  before,
  action,
  chevron = Boolean(onPress) && !action && !card,
}) {
  const styles = useStyles();
  const parentInset = use(RowInsetContext);
  const inset = card ? space.lg : (parentInset ?? space.lg);

  // A disabled row is grey, not faded, since its hint may say why.
  const ownTone = (disabled && 'muted') || (danger && 'error') || undefined;

  const padding = {
    paddingLeft: before ? space.xs : inset,
    paddingRight: action ? space.xs : inset,
  };

  const content = (
    <>
      {leading}
      {icon && <IconDisc icon={icon} tone={ownTone ?? tone} square={!card} />}

      <Titles
        title={title}
        hint={hint}
        tone={ownTone}
        lines={lines}
        figure={{ variant: 'strong', value, hint: valueHint, tone: valueTone }}
        aside={!!trailing && <View style={styles.trailing}>{trailing}</View>}
      >
        {children}
      </Titles>

      {chevron && (
        <Icon name="chevron-right" tone="muted" style={styles.chevron} />
      )}
    </>
  );

  const row = (
    <View style={[styles.row, selected && !card && styles.selected]}>
      {!!before && <View style={{ paddingLeft: inset / 4 }}>{before}</View>}

      {onPress ? (
        <Touchable
          aria-label={label}
          aria-current={selected || undefined}
          feedback="fill"
          disabled={disabled}
          faded={false}
          onPress={onPress}
          onLongPress={onLongPress}
          style={[
            styles.main,
            padding,
            (card || inset < space.lg) && styles.rounded,
          ]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.main, padding]}>{content}</View>
      )}

      {!!action && (
        <View style={[styles.row, { paddingRight: inset / 2 }]}>{action}</View>
      )}
    </View>
  );

  return card ? (
    <Surface selected={selected} style={styles.rounded}>
      {row}
    </Surface>
  ) : (
    row
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: {
    backgroundColor: colors.page,
    boxShadow: `inset 3px 0 0 ${colors.brand}`,
  },
  rounded: { borderRadius: radius.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  trailing: { flexShrink: 1 },
  chevron: { marginHorizontal: -space.xs },
}));
