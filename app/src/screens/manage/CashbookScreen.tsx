export const CashbookScreen = () => null;
