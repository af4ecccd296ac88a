import { useId, useState } from 'react';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { Icon } from '../display/Icon';
import { browserInputStyle } from './browserInputStyle';
import { Field, InputBox } from './Field';
import { formField } from './formField';
import { useChoice } from './useChoice';

const ARROW_ROOM = 36;

const selectStyle = (theme, { chosen, disabled }) => ({
  ...browserInputStyle(theme, Boolean(chosen)),
  appearance: 'none',
  width: '100%',
  padding: `0 ${ARROW_ROOM}px 0 ${theme.space.md}px`,
  borderRadius: theme.radius.sm,
  background: disabled ? 'none' : theme.colors.card,
  textOverflow: 'ellipsis',
  cursor: 'pointer',
});

// The phones' picker would bring all of react-native-web into the first bundle.
export const SelectField = formField(function SelectField({
  label,
  hideLabel,
  hint,
  error,
  flex,
  icon,
  disabled,
  ref,
  ...choice
}) {
  const theme = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const { rows, chosen, choose } = useChoice(choice);

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      noteId={noteId}
      flex={flex}
    >
      <InputBox
        icon={icon}
        focused={isFocused}
        invalid={Boolean(error)}
        disabled={disabled}
      >
        <select
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          value={chosen?.key ?? ''}
          disabled={disabled}
          onChange={({ target }) => choose(target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={selectStyle(theme, { chosen, disabled })}
        >
          {rows.map((row) => (
            <option key={row.key} value={row.key}>
              {row.label}
            </option>
          ))}
        </select>

        <Icon name="chevron-down" tone="muted" style={styles.arrow} />
      </InputBox>
    </Field>
  );
});

const useStyles = makeStyles(({ space }) => ({
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
}));
