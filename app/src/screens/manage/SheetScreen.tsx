export const SheetScreen = () => null;
