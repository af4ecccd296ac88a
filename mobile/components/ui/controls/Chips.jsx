import { use } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles, useLayout, useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';
import { useChosenInView } from './useChosenInView';

function paintOf(selected, colors, isOnHeader) {
  if (isOnHeader) {
    return selected
      ? {
          ink: colors.headerBrand,
          fill: colors.onHeader,
          line: colors.onHeader,
        }
      : {
          ink: colors.onHeader,
          fill: colors.onHeaderWash,
          line: colors.onHeaderLine,
        };
  }

  return selected
    ? { ink: colors.onBrand, fill: colors.brand, line: colors.brand }
    : { ink: colors.muted, fill: colors.card, line: colors.border };
}

export function Chip({
  label,
  count,
  icon,
  trailingIcon,
  selected,
  dense,
  ...rest
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, fill, line } = paintOf(selected, colors, use(OnHeaderContext));

  return (
    <Touchable {...rest} style={styles.target}>
      <View
        style={[
          styles.chip,
          dense && styles.dense,
          { backgroundColor: fill, borderColor: line },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant={dense ? 'tag' : 'label'} color={ink} numberOfLines={1}>
          {label}
        </Text>
        {count != null && (
          <Text variant="caption" color={ink}>
            {count.toLocaleString('en-US')}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

export function Chips({
  label,
  options,
  value,
  onChange,
  multiple,
  wrap,
  dense,
  disabled,
}) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { scrollerRef, rowRef, chosenRef } = useChosenInView(value);
  const chosen = multiple ? (value ?? []) : [value];

  // A mouse has no easy way to scroll sideways.
  const wraps = wrap ?? isWide;

  function choose(option) {
    if (!multiple) onChange(option);
    else if (chosen.includes(option))
      onChange(chosen.filter((other) => other !== option));
    else onChange([...chosen, option]);
  }

  const chips = (
    <View
      ref={rowRef}
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, wraps ? styles.wrapped : styles.inLine]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          ref={option.value === value ? chosenRef : undefined}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={chosen.includes(option.value)}
          selected={chosen.includes(option.value)}
          label={option.label}
          count={option.count}
          icon={option.icon}
          dense={dense}
          disabled={disabled || option.disabled}
          onPress={() => choose(option.value)}
        />
      ))}
    </View>
  );

  if (wraps) return chips;

  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.lg,
    marginVertical: -space.xs,
  },
  chips: { flexDirection: 'row', columnGap: space.sm },
  inLine: { paddingHorizontal: space.lg },
  wrapped: { flexWrap: 'wrap', flexShrink: 1, marginVertical: -space.xs },
  target: {
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.round,
    outlineOffset: -1,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: size.touch,
    minHeight: size.touch - 2 * space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  dense: { gap: space.xs, paddingHorizontal: 10 },
}));
