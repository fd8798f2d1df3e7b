export { alertPriceDrops } from './alerts';
export { favouriteRoutes } from './routes';
