import { useTranslation } from 'react-i18next';

import {
  Card,
  Screen,
  Section,
  Segmented,
  Stack,
  Text,
} from '../../components/ui';
import { useLanguageChoice } from '../../hooks/auth';
import { useMe } from '../../hooks/data';
import { usePreferences } from '../../stores/preferences';
import { ScreenMenu } from './ScreenMenus';

function Choice(props) {
  return (
    <Stack gap="sm">
      <Text variant="label">{props.label}</Text>
      <Segmented {...props} />
    </Stack>
  );
}

export function Settings() {
  const { t } = useTranslation();
  const { company } = useMe();
  const { theme, setTheme } = usePreferences();
  const language = useLanguageChoice();

  const themes = [
    { value: 'light', label: t('Light') },
    { value: 'dark', label: t('Dark') },
    { value: 'system', label: t('System') },
  ];

  return (
    <Screen title={t('Settings')} subtitle={company.name}>
      <ScreenMenu group="companySettings" title={t('Company')} />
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
    </Screen>
  );
}
