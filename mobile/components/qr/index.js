export { LinkCard } from './LinkCard';
