export { AuthPage } from './AuthPage';
export { CompanyCodeSheet } from './CompanyCodeSheet';
export { LanguageSwitch } from './LanguageSwitch';
export { Splash } from './Splash';
export { deviceTimeZone, TimeZoneField } from './TimeZoneField';
