export { radius, size, space } from './metrics';
export { themes } from './themes';
