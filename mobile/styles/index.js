export { radius, size, space, type } from './metrics';
export { themes } from './themes';
