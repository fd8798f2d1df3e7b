export const OffersScreen = () => null;
