export { notify } from './notify';
export { notificationRoutes } from './routes';
