export { useDebounced } from './useDebounced';
export { useDisclosure } from './useDisclosure';
export { useConfirm, useToast } from './useFeedback';
export { useLayout } from './useLayout';
export { useLinks } from './useLinks';
export { usePullToRefresh } from './usePullToRefresh';
export { useReducedMotion } from './useReducedMotion';
export { makeStyles, useTheme } from './useTheme';
export { useFormField, useServerForm, useZodForm } from './useZodForm';
