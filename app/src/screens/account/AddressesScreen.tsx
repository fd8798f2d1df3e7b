export const AddressesScreen = () => null;
