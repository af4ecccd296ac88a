export { useLanguageChoice } from './useLanguageChoice';
export * from './useSignIn';
export { useStartup } from './useStartup';
