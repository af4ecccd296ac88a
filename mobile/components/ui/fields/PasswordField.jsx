import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

export function PasswordField({ isNew, ...field }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);

  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? t('Hide what you typed') : t('Show what you typed')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
