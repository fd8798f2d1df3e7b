export { addPoints, hasEarned, payBonusOnce, spendPoints } from './points';
export {
  releasePurchasePoints,
  rewardPurchase,
  syncPurchasePoints,
  takeBackPurchase,
} from './purchases';
export { rewardRoutes } from './routes';
