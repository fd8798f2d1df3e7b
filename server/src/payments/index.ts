export { paymentRoutes } from './routes';
export { submitProof, switchMethod } from './submit';
