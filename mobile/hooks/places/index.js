export { useAddressDots } from './useAddressDots';
export {
  useAddressFiles,
  useRemoveAddressFile,
  useUploadAddressFile,
} from './useAddressFiles';
export { useApproximatePins, useMovePin } from './usePins';
