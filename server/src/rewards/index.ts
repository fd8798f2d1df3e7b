export { addPoints, payBonusOnce, spendPoints } from './points';
export { rewardPurchase, syncPurchasePoints, takeBackPurchase } from './purchases';
export { rewardRoutes } from './routes';
