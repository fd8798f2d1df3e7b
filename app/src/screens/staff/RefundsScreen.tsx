export const RefundsScreen = () => null;
