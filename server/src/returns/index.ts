export { RETURN_QUEUE, returnRoutes } from './routes';
