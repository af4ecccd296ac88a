export { default as spanish } from './languages/es.json';
