export const CollectionsScreen = () => null;
