export {
  useCampaign,
  useCampaigns,
  useCreateCampaign,
  useDeleteCampaign,
  useUpdateCampaign,
} from './useCampaigns';
export { useAudienceCount, useSendTest, useStepMessages } from './useDrips';
export {
  useBatch,
  useBatchPreview,
  useCreateBatch,
  useDeleteBatch,
  usePostcardArt,
} from './usePostcards';
