import { makeStyles, useTheme } from '../../../hooks/ui';
import { Icon } from '../display/Icon';
import { browserInputStyle } from './browserInputStyle';
import { BoxedField, useBoxedInput } from './BoxedField';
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
export const SelectField = formField(function SelectField({ ref, ...field }) {
  const { box, input, rest } = useBoxedInput(field);
  const theme = useTheme();
  const styles = useStyles();
  const { rows, chosen, choose } = useChoice(rest);

  return (
    <BoxedField {...box}>
      <select
        ref={ref}
        {...input}
        value={chosen?.key ?? ''}
        disabled={box.disabled}
        onChange={({ target }) => choose(target.value)}
        style={selectStyle(theme, { chosen, disabled: box.disabled })}
      >
        {rows.map((row) => (
          <option key={row.key} value={row.key}>
            {row.label}
          </option>
        ))}
      </select>

      <Icon name="chevron-down" tone="muted" style={styles.arrow} />
    </BoxedField>
  );
});

const useStyles = makeStyles(({ space }) => ({
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
}));
