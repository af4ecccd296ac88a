export { useAddress } from './useAddress';
export { book, joinWaitlist, useCard, useQuote } from './useBooking';
export { useCodes, useDetails, useEmailProof } from './useDetails';
export { useStepForm } from './useStepForm';
export { useWizard } from './useWizard';
