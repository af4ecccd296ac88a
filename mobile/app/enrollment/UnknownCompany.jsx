import { joinPath } from '@curbloop/domain/enrollment/signup';
import { useTranslation } from 'react-i18next';

import { CompanyCodeSheet } from '../../components/auth';
import { EmptyState } from '../../components/ui';
import { useDisclosure } from '../../hooks/ui';
import { openPath } from '../../stores/destination';

export function UnknownCompany() {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <EmptyState
        icon="storefront-outline"
        title={t("We couldn't find that company")}
        message={t('Check the link or the company code on your flyer.')}
        action={{ label: t('Type the code'), onPress: sheet.open }}
      />
      <CompanyCodeSheet
        visible={sheet.visible}
        onClose={sheet.close}
        onCode={(slug) => openPath(joinPath(slug), { replace: true })}
      />
    </>
  );
}
