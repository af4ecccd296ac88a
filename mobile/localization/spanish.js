import shared from '@curbloop/domain/locales/es.json';

import screens from './languages/es.json';

export const spanish = { ...shared, ...screens };
