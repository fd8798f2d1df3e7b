export { dismissProofs } from './review';
export { PROOF_QUEUE, queuedProofs, REFUND_QUEUE } from './queues';
export { paymentRoutes } from './routes';
export { submitProof, switchMethod } from './submit';
