export const ManageShowroomsScreen = () => null;
