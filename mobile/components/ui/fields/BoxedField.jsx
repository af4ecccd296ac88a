import { useId, useState } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { Icon } from '../display/Icon';
import { Field } from './Field';

/** Sorts a field's props: for its BoxedField, for its input, and the rest. */
export function useBoxedInput({
  label,
  hideLabel,
  hint,
  error,
  flex,
  icon,
  disabled,
  onFocus,
  onBlur,
  ...rest
}) {
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  const words = { label, hideLabel, hint, error, noteId };

  const input = {
    'aria-label': label,
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,

    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },

    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };

  return { box: { ...words, flex, icon, disabled, focused }, input, rest };
}

/** A field whose typed or picked value sits in an outlined box. */
export function BoxedField({
  icon,
  focused,
  disabled,
  round,
  below,
  children,
  ...field
}) {
  const styles = useStyles();
  const invalid = Boolean(field.error);

  return (
    <Field {...field}>
      <OnHeaderContext value={false}>
        <View
          style={[
            styles.box,
            round && styles.round,
            focused && styles.focused,
            invalid && styles.invalid,
            invalid && focused && styles.invalidFocused,
            disabled && styles.disabled,
          ]}
        >
          {icon && (
            <Icon
              name={icon}
              tone={focused && !invalid ? 'brand' : 'muted'}
              style={styles.icon}
            />
          )}
          {children}
        </View>
      </OnHeaderContext>

      {below}
    </Field>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radius.md },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1.5px ${colors.brand}`,
  },
  invalid: { borderColor: colors.error },
  invalidFocused: { boxShadow: `0 0 0 1.5px ${colors.error}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.fill },
  icon: {
    alignSelf: 'flex-start',
    marginTop: 13,
    marginLeft: space.md,
    marginRight: -space.xs,
  },
}));
