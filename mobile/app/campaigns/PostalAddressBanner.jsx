import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useMe } from '../../hooks/data';

export function PostalAddressBanner({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useMe();

  if (company.postalAddress) return null;

  return (
    <Banner
      tone="warning"
      icon="mailbox-outline"
      message={message}
      action={{
        label: t('Add your postal address'),
        onPress: () => navigation.navigate('CompanyDetails'),
      }}
    />
  );
}
