export { streamCsv, toCsv } from './csv.js';
export { columnsOf } from './database/company-rows.js';
export { defineSettings } from './database/company-settings.js';
export { throughOutage } from './database/outages.js';
export { decodeCursor, likePattern, toPage } from './database/paging.js';
export { refreshStatistics } from './database/statistics.js';
export { defineSharedTable, defineTable } from './database/table.js';
export { layOutEmail } from './email-layout.js';
export {
  conflict,
  fieldError,
  forbidden,
  notFound,
  Refusal,
  refused,
  unauthorized,
  unavailable,
} from './errors.js';
export { download, PUBLIC, route } from './http/route.js';
export { callerFormat, currentLanguage, t, translatorFor } from './language.js';
export { digest, randomToken } from './secrets.js';
