export {
  boughtBy,
  buyerAction,
  onOrder,
  orderAction,
  staffAction,
  staffActionVia,
  staffOf,
  visibleTo,
  actsAsStaff,
  type StaffHeldOrder,
} from './actions';
export { checkNotBlocked, lockPhones } from './admission';
export { attachGuestOrders, detachGuestOrder } from './attach';
export { cancelOrder } from './cancel';
export { moveCredit, passOnCredit } from './credit';
export { keepDeadlines, overdueAt, UNPROVED } from './deadlines';
export { chosenAddress, destinationOf } from './destination';
export { addEntry } from './entries';
export { holdOrder, upToDate } from './hold';
export { insertOrder, untouchedOrder } from './insert';
export { orderTokenOf } from './place';
export { pictured } from './pricing';
export { listOrders } from './lists';
export { orderHeading, queuePage, type Queue } from './queue';
export { partOf, readOrder, readOrders, type WholeOrder } from './read';
export { checkRefundTo, requireOwner } from './rights';
export { orderRoutes } from './routes';
export { settleOrder, updateRefund } from './settle';
export {
  recordStep,
  requireStep,
  takeStep,
  updateLines,
  updateOrder,
  wrongStatus,
  type HeldOrder,
} from './steps';
export { refuseShort, requireStock, takeUnits } from './units';
export { accountsShownOn, orderView, paymentOf, proofView, refundView, returnView } from './view';
