export { usePreview } from './usePreview';
