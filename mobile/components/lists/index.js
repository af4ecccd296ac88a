export { AppliedFilter } from './AppliedFilter';
export { ListToolbar } from './ListToolbar';
export { itemsOf, PagedList } from './PagedList';
