export { useDebounced } from './useDebounced';
export { useDisclosure } from './useDisclosure';
export { useConfirm, useToast } from './useFeedback';
export { useLayout } from './useLayout';
export { useReducedMotion } from './useReducedMotion';
export { makeStyles, useTheme } from './useTheme';
export { useFormField, useZodForm } from './useZodForm';
