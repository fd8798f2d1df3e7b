export const StaffOrdersScreen = () => null;
