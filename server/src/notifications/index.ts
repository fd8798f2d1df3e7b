export { notify } from './notify';
export { forgetOldNotifications } from './pruning';
export { notificationRoutes } from './routes';
