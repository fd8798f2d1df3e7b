import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type OneOrMore = string | string[];

/** The query of `GET /products`, as a link holds it: text only, a name repeated for "or". */
export type ListingParams = {
  q?: string;
  department?: OneOrMore;
  collection?: OneOrMore;
  category?: OneOrMore;
  colour?: OneOrMore;
  material?: OneOrMore;
  origin?: OneOrMore;
  weave?: OneOrMore;
  pile?: OneOrMore;
  inStock?: string;
  minPriceCents?: string;
  maxPriceCents?: string;
  minWidthCm?: string;
  maxWidthCm?: string;
  minLengthCm?: string;
  maxLengthCm?: string;
  sort?: string;
};

export const CHANGE_PARTS = ['pieces', 'place', 'contact'] as const;
export type ChangePart = (typeof CHANGE_PARTS)[number];

export type TabParamList = {
  Home: undefined;
  Search: { q?: string } | undefined;
  Offers: undefined;
  Favourites: undefined;
  Account: undefined;
};

export type BuyerParamList = {
  Listing: ListingParams | undefined;
  Product: { productId: string; variantId?: string };
  Cart: undefined;
  Checkout: undefined;
  Payment: { orderId: string };
  PayLink: undefined;
  Orders: undefined;
  Order: { orderId: string };
  Change: { orderId: string; part?: ChangePart };
  Return: { orderId: string; wants?: 'exchange' };
  Track: { number?: string } | undefined;
  SignIn: { inviteCode?: string } | undefined;
  Profile: undefined;
  Addresses: undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  Rewards: undefined;
  Showrooms: undefined;
  Terms: undefined;
};

export type StaffParamList = {
  StaffHome: undefined;
  Proofs: { proofId?: string; method?: string } | undefined;
  StaffOrders: { status?: string; q?: string; orderId?: string } | undefined;
  StaffOrder: { orderId: string };
  StaffChange: { orderId: string; part?: ChangePart };
  StaffReturn: { orderId: string; wants?: 'exchange' };
  Returns: { returnId?: string } | undefined;
  Refunds: { refundId?: string } | undefined;
  Deliveries: { day?: string } | undefined;
  Products: undefined;
  ProductEdit: { productId?: string } | undefined;
  VariantMatrix: { productId: string };
  FlashSales: undefined;
  Collections: undefined;
  Values: undefined;
  Spreadsheet: undefined;
  Governorates: undefined;
  ManageShowrooms: undefined;
  PaymentAccounts: undefined;
  ShopSettings: undefined;
  Members: undefined;
  Blocked: undefined;
  Unpaid: undefined;
  Cashbook: { from?: string; to?: string } | undefined;
};

export type RootStackParamList = BuyerParamList &
  StaffParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    NotFound: undefined;
  };

export type Navigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
