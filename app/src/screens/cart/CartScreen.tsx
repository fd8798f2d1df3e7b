export const CartScreen = () => null;
