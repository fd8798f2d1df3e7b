// What a buyer opens off the straight way from Home to a payment.
import '@/i18n/laterCatalogues';

export { Reviews } from '@/components/reviews/Reviews';
export { SearchScreen as Search } from '@/screens/search/SearchScreen';
export { OffersScreen as Offers } from '@/screens/offers/OffersScreen';
export { FavouritesScreen as Favourites } from '@/screens/favourites/FavouritesScreen';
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
