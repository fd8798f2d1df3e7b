export { kannelGateway, type SmsGateway } from './kannel';
export { sendOrderMessages } from './outbox';
export { goesBySms, signInText } from './texts';
