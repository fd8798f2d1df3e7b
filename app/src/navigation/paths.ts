import type { BuyerParamList, StaffParamList, TabParamList } from './routes';

export const tabPaths: Record<keyof TabParamList, string> = {
  Home: '',
  Search: 'search',
  Offers: 'offers',
  Favourites: 'favourites',
  Account: 'account',
};

export const buyerPaths: Record<keyof BuyerParamList, string> = {
  Listing: 'products',
  Product: 'products/:productId',
  Cart: 'cart',
  Checkout: 'checkout',
  Payment: 'orders/:orderId/pay',
  PayLink: 'pay',
  Orders: 'orders',
  Order: 'orders/:orderId',
  Change: 'orders/:orderId/change',
  Return: 'orders/:orderId/return',
  Track: 'track',
  SignIn: 'sign-in',
  Profile: 'account/profile',
  Addresses: 'account/addresses',
  Inbox: 'account/inbox',
  NotificationSettings: 'account/notifications',
  Rewards: 'rewards',
  Showrooms: 'showrooms',
  Terms: 'terms',
};

export const staffPaths: Record<keyof StaffParamList, string> = {
  StaffHome: 'staff',
  Proofs: 'staff/proofs',
  StaffOrders: 'staff/orders',
  StaffOrder: 'staff/orders/:orderId',
  StaffChange: 'staff/orders/:orderId/change',
  StaffReturn: 'staff/orders/:orderId/return',
  Returns: 'staff/returns',
  Refunds: 'staff/refunds',
  Products: 'staff/products',
  ProductEdit: 'staff/product/:productId?',
  VariantMatrix: 'staff/variants/:productId',
  FlashSales: 'staff/flash-sales',
  Collections: 'staff/collections',
  Values: 'staff/values',
  Sheet: 'staff/sheet',
  Governorates: 'staff/governorates',
  ManageShowrooms: 'staff/showrooms',
  PaymentAccounts: 'staff/payment-accounts',
  ShopSettings: 'staff/settings',
  Cashbook: 'staff/cashbook',
};
