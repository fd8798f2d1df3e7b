export { addPoints, payBonusOnce, rewardPurchase } from './points';
export { rewardRoutes } from './routes';
