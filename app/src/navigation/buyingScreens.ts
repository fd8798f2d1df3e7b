import '@/i18n/laterCatalogues';

export { Overlays } from './Overlays';
export { CartScreen as Cart } from '@/screens/cart/CartScreen';
export { CheckoutScreen as Checkout } from '@/screens/checkout/CheckoutScreen';
export { PaymentScreen as Payment } from '@/screens/payment/PaymentScreen';
export { PayLinkScreen as PayLink } from '@/screens/payment/PayLinkScreen';
