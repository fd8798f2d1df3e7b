export const FlashSalesScreen = () => null;
