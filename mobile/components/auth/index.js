export { AuthPage } from './AuthPage';
export { CompanyCodeSheet } from './CompanyCodeSheet';
export { Splash } from './Splash';
export { deviceTimeZone, TimeZoneField } from './TimeZoneField';
