import { useTranslation } from 'react-i18next';

import { Photo } from '../../components/photos';
import {
  Button,
  Card,
  IconButton,
  IconDisc,
  Row,
  Stack,
  Text,
} from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useChooseLogo, useUpdateCompany } from '../../hooks/settings';

const LOGO = 88;

export function LogoCard() {
  const { t } = useTranslation();
  const { logoUrl } = useMe().company;
  const chooseLogo = useChooseLogo();
  const updateCompany = useUpdateCompany();

  return (
    <Card>
      <Row gap="lg">
        {logoUrl ? (
          <Photo
            uri={logoUrl}
            label={t('Company logo')}
            width={LOGO}
            height={LOGO}
            fit="contain"
          />
        ) : (
          <IconDisc icon="image-outline" size={LOGO} square />
        )}

        <Stack gap="sm" flex>
          <Stack gap="none">
            <Text variant="strong">{t('Logo')}</Text>
            <Text tone="muted">{t('Shown on your sign-up page')}</Text>
          </Stack>

          <Row gap="xs" wrap>
            <Button
              variant="tinted"
              size="small"
              label={logoUrl ? t('Change logo') : t('Add a logo')}
              loading={chooseLogo.isPending}
              onPress={() => chooseLogo.mutate()}
            />

            {logoUrl && (
              <IconButton
                icon="trash-can-outline"
                tone="error"
                label={t('Remove logo')}
                loading={updateCompany.isPending}
                onPress={() => updateCompany.mutate({ logoPath: null })}
              />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
