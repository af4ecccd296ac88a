export {
  useChangeGoLive,
  useCustomerImport,
  useCustomerImports,
  useImportTemplate,
  useProblemRows,
  useUndoImport,
} from './useCustomerImports';
export { useEarlyVisits } from './useEarlyVisits';
export { IMPORT_STEPS, useImportWizard } from './useImportWizard';
export { usePickFile } from './usePickFile';
export { useUploadProgress } from './useUploadProgress';
