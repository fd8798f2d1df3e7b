export const ShowroomsScreen = () => null;
