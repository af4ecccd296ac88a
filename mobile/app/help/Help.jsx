import { useTranslation } from 'react-i18next';

import { Columns, Screen } from '../../components/ui';
import { Answers } from './Answers';
import { Support } from './Support';

export function Help() {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('Help')}
      subtitle={t('Find an answer, or ask')}
      width="wide"
    >
      <Columns weights={[2, 3]} gap="xl">
        <Support />
        <Answers />
      </Columns>
    </Screen>
  );
}
