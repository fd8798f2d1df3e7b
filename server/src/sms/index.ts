export { kannelGateway, type WithMode } from './kannel';
export { sendOrderMessages } from './outbox';
export { goesBySms, signInText } from './texts';
