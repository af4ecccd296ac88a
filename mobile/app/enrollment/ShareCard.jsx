import {
  joinPath,
  MAX_SOURCE_LENGTH,
} from '@curbloop/domain/enrollment/signup';
import { searchWords } from '@curbloop/domain/search';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintSheet } from '../../components/print';
import { LinkCard } from '../../components/qr';
import { Button, Grid, TextField } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useFlyer } from '../../hooks/enrollment';
import { useDisclosure } from '../../hooks/ui';

function FlyerSheet({ onClose, ...flyer }) {
  const { t } = useTranslation();
  const html = useFlyer(flyer);

  return <PrintSheet title={t('Flyer')} html={html} onClose={onClose} />;
}

export function ShareCard({ plans }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appUrl, company } = useMe();
  const flyer = useDisclosure();
  const [place, setPlace] = useState('');

  const url = appUrl + joinPath(company.slug);
  const source = encodeURIComponent(searchWords(place).join('-'));

  return (
    <LinkCard
      title={t('Your sign-up link')}
      hint={t('Company code: {{code}}', { code: company.slug })}
      url={source ? `${url}?source=${source}` : url}
      shareMessage={t('Book bin cleaning with {{company}}', {
        company: company.name,
      })}
    >
      <Grid minWidth={140} maxColumns={2} gap="sm">
        <Button
          variant="tinted"
          icon="printer-outline"
          label={t('Flyer')}
          onPress={flyer.open}
        />
        <Button
          variant="tinted"
          icon="eye-outline"
          label={t('Preview')}
          onPress={() => navigation.navigate('EnrollmentPreview')}
        />
      </Grid>

      <TextField
        label={t('Where will you share it? (optional)')}
        hint={t('The link and QR code then count their own sign-ups.')}
        placeholder={t('Door hanger')}
        maxLength={MAX_SOURCE_LENGTH}
        value={place}
        onChange={setPlace}
      />

      {flyer.visible && (
        <FlyerSheet plans={plans} url={url} onClose={flyer.close} />
      )}
    </LinkCard>
  );
}
