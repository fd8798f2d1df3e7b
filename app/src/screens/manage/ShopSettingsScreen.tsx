export const ShopSettingsScreen = () => null;
