export const StaffOrderScreen = () => null;
