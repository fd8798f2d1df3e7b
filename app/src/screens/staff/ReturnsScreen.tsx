export const ReturnsScreen = () => null;
