export const StaffHomeScreen = () => null;
