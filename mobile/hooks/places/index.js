export { useAddressDots } from './useAddressDots';
