export { ColumnsStep } from './ColumnsStep';
export { DefaultsStep } from './DefaultsStep';
export { ImportCounts } from './ImportCounts';
export { ReviewStep } from './ReviewStep';
export { UploadProgress } from './UploadProgress';
