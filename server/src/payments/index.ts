export { dismissProofs } from './review';
export { paymentRoutes } from './routes';
export { submitProof, switchMethod } from './submit';
