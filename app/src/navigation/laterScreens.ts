// What a buyer opens after Home and a listing. The web build loads it as one chunk.
import '@/i18n/laterCatalogues';

export { Overlays } from './Overlays';
export { SearchScreen as Search } from '@/screens/search/SearchScreen';
export { OffersScreen as Offers } from '@/screens/offers/OffersScreen';
export { ProductScreen as Product } from '@/screens/product/ProductScreen';
export { FavouritesScreen as Favourites } from '@/screens/favourites/FavouritesScreen';
export { CartScreen as Cart } from '@/screens/cart/CartScreen';
export { CheckoutScreen as Checkout } from '@/screens/checkout/CheckoutScreen';
export { PaymentScreen as Payment } from '@/screens/payment/PaymentScreen';
export { PayLinkScreen as PayLink } from '@/screens/payment/PayLinkScreen';
export { OrdersScreen as Orders } from '@/screens/orders/OrdersScreen';
export { OrderScreen as Order } from '@/screens/orders/OrderScreen';
export { ChangeScreen as Change } from '@/screens/orders/ChangeScreen';
export { ReturnScreen as Return } from '@/screens/orders/ReturnScreen';
export { TrackScreen as Track } from '@/screens/tracking/TrackScreen';
export { AccountScreen as Account } from '@/screens/account/AccountScreen';
export { SignInScreen as SignIn } from '@/screens/account/SignInScreen';
export { ProfileScreen as Profile } from '@/screens/account/ProfileScreen';
export { AddressesScreen as Addresses } from '@/screens/account/AddressesScreen';
export { InboxScreen as Inbox } from '@/screens/account/InboxScreen';
export { NotificationSettingsScreen as NotificationSettings } from '@/screens/account/NotificationSettingsScreen';
export { RewardsScreen as Rewards } from '@/screens/rewards/RewardsScreen';
export { ShowroomsScreen as Showrooms } from '@/screens/showrooms/ShowroomsScreen';
export { TermsScreen as Terms } from '@/screens/shop/TermsScreen';
