import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useDisclosure } from '../../hooks/ui';
import { RedeemSheet } from './RedeemSheet';

/** A link to its screen with `?redeem=1`, or a code in `?gift=`, presses it. */
export function RedeemButton({ customerId, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gift, redeem } = useRoute().params ?? {};
  const sheet = useDisclosure();

  function close() {
    sheet.close();
    navigation.setParams({ gift: undefined, redeem: undefined });
  }

  return (
    <>
      <Button
        variant="outline"
        label={t('Redeem a gift card')}
        onPress={sheet.open}
        {...button}
      />
      {Boolean(sheet.visible || gift || redeem) && (
        <RedeemSheet
          key={gift}
          customerId={customerId}
          code={gift}
          onClose={close}
        />
      )}
    </>
  );
}
