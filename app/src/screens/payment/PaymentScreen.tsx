export const PaymentScreen = () => null;
