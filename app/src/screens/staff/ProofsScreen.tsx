export const ProofsScreen = () => null;
