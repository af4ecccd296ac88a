export { LinkCard } from './LinkCard';
export { QrCode } from './QrCode';
