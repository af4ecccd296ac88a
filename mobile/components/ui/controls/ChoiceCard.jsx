import { makeStyles } from '../../../hooks/ui';
import { IconDisc } from '../display/IconDisc';
import { Titles } from '../display/Titles';
import { Surface } from '../layout/Surface';
import { Tick } from './Checkbox';
import { Touchable } from './Touchable';

export function ChoiceCard({
  title,
  hint,
  icon,
  tone,
  value,
  valueHint,
  selected,
  multiple,
  children,
  ...rest
}) {
  const styles = useStyles();
  const checked = Boolean(selected);
  const tick = <Tick checked={checked} round={!multiple} />;
  const figure = { variant: 'title', value, hint: valueHint };

  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      feedback="shrink"
      {...rest}
      style={styles.shape}
    >
      <Surface selected={checked} style={[styles.shape, styles.card]}>
        {icon ? <IconDisc icon={icon} tone={tone} /> : tick}

        <Titles title={title} hint={hint} figure={figure}>
          {children}
        </Titles>

        {icon && tick}
      </Surface>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  shape: { borderRadius: radius.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
}));
