import shared from '@curbloop/domain/locales/es.json';

import publicPages from './languages/es-public.json';

export const spanish = { ...shared, ...publicPages };
