export const ReturnScreen = () => null;
