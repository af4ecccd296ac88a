export { ErrorBoundary } from './ErrorBoundary';
export { LoadFailed } from './LoadFailed';
