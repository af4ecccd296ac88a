export { noticeLook } from './noticeLooks';
export { NotificationRow } from './NotificationRow';
export { PermissionBanner } from './PermissionBanner';
export { TemplateEditor } from './TemplateEditor';
