import { isOffice } from '@curbloop/domain/roles';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Columns,
  Field,
  Screen,
  Section,
  Segmented,
  Stack,
} from '../../components/ui';
import { useLanguageChoice } from '../../hooks/auth';
import { useMe } from '../../hooks/data';
import { usePreferences } from '../../stores/preferences';
import { ScreenMenu } from './ScreenMenus';

function Choice(props) {
  return (
    <Field label={props.label}>
      <Segmented {...props} />
    </Field>
  );
}

export function Settings() {
  const { t } = useTranslation();
  const { company, role } = useMe();
  const { theme, setTheme } = usePreferences();
  const language = useLanguageChoice();

  const themes = [
    { value: 'light', label: t('Light') },
    { value: 'dark', label: t('Dark') },
    { value: 'system', label: t('System') },
  ];

  const own = (
    <Stack gap="lg">
      <ScreenMenu group="ownSettings" title={t('Your account')} />

      <Section title={t('Display')}>
        <Card>
          <Choice
            label={t('Theme')}
            options={themes}
            value={theme}
            onChange={setTheme}
          />
          <Choice {...language} />
        </Card>
      </Section>
    </Stack>
  );

  return (
    <Screen
      title={t('Settings')}
      subtitle={company.name}
      width={isOffice(role) ? 'wide' : 'readable'}
    >
      {isOffice(role) ? (
        <Columns>
          <Stack gap="lg">
            <ScreenMenu group="companySettings" title={t('Company')} />
            <ScreenMenu group="priceSettings" title={t('Prices and fees')} />
            <ScreenMenu group="messageSettings" title={t('Messages')} />
            <ScreenMenu group="dataSettings" title={t('Your data')} />
          </Stack>
          {own}
        </Columns>
      ) : (
        own
      )}
    </Screen>
  );
}
