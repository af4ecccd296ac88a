import { makeStyles } from '../../../hooks/ui';
import { Tick } from '../controls/Checkbox';
import { Touchable } from '../controls/Touchable';
import { Titles } from '../display/Titles';
import { Field } from './Field';
import { formField } from './formField';

export const CheckboxField = formField(function CheckboxField({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  ref,
}) {
  const styles = useStyles();
  const checked = Boolean(value);

  return (
    <Field error={error}>
      <Touchable
        ref={ref}
        role="checkbox"
        aria-checked={checked}
        aria-invalid={Boolean(error)}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Tick checked={checked} invalid={Boolean(error)} />
        <Titles variant="body" title={label} hint={hint} />
      </Touchable>
    </Field>
  );
});

const useStyles = makeStyles(({ space, radius }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: 11,
    marginVertical: -space.xs,
    borderRadius: radius.xs,
  },
}));
