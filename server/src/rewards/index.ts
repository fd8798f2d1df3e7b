export {
  addPoints,
  hasEarned,
  lockPointsOf,
  payBonusOnce,
  restorePoints,
  spendPoints,
} from './points';
export {
  releasePurchasePoints,
  rewardPurchase,
  syncPurchasePoints,
  takeBackPurchase,
} from './purchases';
export { rewardRoutes } from './routes';
