export { AppliedFilter } from './AppliedFilter';
export { ListToolbar } from './ListToolbar';
export { PagedList } from './PagedList';
export { ShowMore } from './ShowMore';
