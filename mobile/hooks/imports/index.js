export {
  useChangeGoLive,
  useCustomerImport,
  useCustomerImports,
  useImportTemplate,
  useProblemRows,
  useUndoCheck,
  useUndoImport,
} from './useCustomerImports';
export { useEarlyVisits } from './useEarlyVisits';
export { IMPORT_STEPS, useImportWizard } from './useImportWizard';
export { usePickFile } from './usePickFile';
export { useUploadProgress } from './useUploadProgress';
