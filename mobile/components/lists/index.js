export { itemsOf, PagedList } from './PagedList';
