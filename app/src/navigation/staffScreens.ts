// What only staff open. A buyer's browser never runs it.
import '@/i18n/staffCatalogues';

export { StaffHomeScreen as StaffHome } from '@/screens/staff/StaffHomeScreen';
export { ProofsScreen as Proofs } from '@/screens/staff/ProofsScreen';
export { StaffOrdersScreen as StaffOrders } from '@/screens/staff/StaffOrdersScreen';
export { StaffOrderScreen as StaffOrder } from '@/screens/staff/StaffOrderScreen';
export { ChangeScreen as StaffChange } from '@/screens/orders/ChangeScreen';
export { ReturnScreen as StaffReturn } from '@/screens/orders/ReturnScreen';
export { ReturnsScreen as Returns } from '@/screens/staff/ReturnsScreen';
export { RefundsScreen as Refunds } from '@/screens/staff/RefundsScreen';
export { DeliveriesScreen as Deliveries } from '@/screens/staff/DeliveriesScreen';
export { CashbookScreen as Cashbook } from '@/screens/staff/CashbookScreen';
export { ProductsScreen as Products } from '@/screens/manage/ProductsScreen';
export { ProductEditScreen as ProductEdit } from '@/screens/manage/ProductEditScreen';
export { VariantMatrixScreen as VariantMatrix } from '@/screens/manage/VariantMatrixScreen';
export { FlashSalesScreen as FlashSales } from '@/screens/manage/FlashSalesScreen';
export { CollectionsScreen as Collections } from '@/screens/manage/CollectionsScreen';
export { ValuesScreen as Values } from '@/screens/manage/ValuesScreen';
export { SpreadsheetScreen as Spreadsheet } from '@/screens/manage/SpreadsheetScreen';
export { GovernoratesScreen as Governorates } from '@/screens/manage/GovernoratesScreen';
export { ManageShowroomsScreen as ManageShowrooms } from '@/screens/manage/ManageShowroomsScreen';
export { PaymentAccountsScreen as PaymentAccounts } from '@/screens/manage/PaymentAccountsScreen';
export { ShopSettingsScreen as ShopSettings } from '@/screens/manage/ShopSettingsScreen';
export { MembersScreen as Members } from '@/screens/access/MembersScreen';
export { BlockedScreen as Blocked } from '@/screens/access/BlockedScreen';
export { UnpaidScreen as Unpaid } from '@/screens/access/UnpaidScreen';
