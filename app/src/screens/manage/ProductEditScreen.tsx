export const ProductEditScreen = () => null;
