import { useTranslation } from 'react-i18next';

import { SubmitContext } from '../contexts';
import { TextField } from '../fields/TextField';
import { ClearButton } from './ClearButton';

export function SearchBar({ value, onChange, placeholder, ...rest }) {
  const { t } = useTranslation();
  const name = placeholder ?? t('Search');

  return (
    <SubmitContext value={undefined}>
      <TextField
        role="searchbox"
        label={name}
        hideLabel
        placeholder={name}
        icon="magnify"
        round
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChange={onChange}
        trailing={!!value && <ClearButton onPress={() => onChange('')} />}
        {...rest}
      />
    </SubmitContext>
  );
}
