export { payLinkRoutes } from './routes';
