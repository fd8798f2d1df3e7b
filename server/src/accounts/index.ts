export { addressRoutes } from './addresses';
export { DEMO_CODE } from './codes';
export { endStaffSessions, memberRoutes, membersOf } from './members';
export { recordRoles, withdrawLostRoles } from './roleRecord';
export { accountRoutes } from './routes';
export { forgetOldSignIns } from './signIn';
export { findOrAddUser, setRole, userByPhone } from './users';
