import { useTranslation } from 'react-i18next';

import { PrintSheet } from '../../components/print';
import { useCardSheets } from '../../hooks/gift-cards';

export function CardsPrintSheet({ cards, ...sheet }) {
  const { t } = useTranslation();

  return (
    <PrintSheet
      subtitle={t('Print at actual size, on Avery 5371 or plain card.')}
      html={useCardSheets(cards)}
      {...sheet}
    />
  );
}
