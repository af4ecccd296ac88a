import { createFormat } from '@curbloop/domain/format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from './useClock';

/** Money, dates and distances in the reader's language. */
export function useFormat(publicTimeZone) {
  const { language } = useTranslation().i18n;
  const timeZone = useTimeZone(publicTimeZone);

  return useMemo(() => createFormat(language, timeZone), [language, timeZone]);
}
