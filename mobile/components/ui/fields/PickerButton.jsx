import { makeStyles } from '../../../hooks/ui';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Shows a picked value inside an InputBox, and opens the phone's picker. */
export function PickerButton({ label, text, placeholder, isOpen, ...rest }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text ?? placeholder}
      aria-expanded={isOpen}
      {...rest}
      style={styles.button}
    >
      <Text
        variant="lead"
        tone={text ? undefined : 'muted'}
        numberOfLines={1}
        flex
      >
        {text ?? placeholder}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
}));
