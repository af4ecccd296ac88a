export { BinsField } from './BinsField';
export { CustomerStatus } from './CustomerStatus';
