export const PaymentAccountsScreen = () => null;
