export const GovernoratesScreen = () => null;
