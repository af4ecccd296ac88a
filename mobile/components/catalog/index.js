export { PlanRow, ZoneRow } from './CatalogRows';
export { CatalogSection } from './CatalogSection';
export { PlanSheet } from './PlanSheet';
export { ZoneSheet } from './ZoneSheet';
