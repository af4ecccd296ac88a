import { useLanguageChoice } from '../../hooks/auth';
import { Button } from '../ui';

/** Offers the other language to someone who isn't signed in. */
export function LanguageSwitch(look) {
  const { options, value, onChange } = useLanguageChoice();
  const other = options.find((option) => option.value !== value);

  return (
    <Button
      {...look}
      icon="translate"
      label={other.label}
      onPress={() => onChange(other.value)}
    />
  );
}
