export { notifierWith, notify, type Notice } from './notify';
export { forgetOldNotifications } from './pruning';
export { notificationRoutes } from './routes';
