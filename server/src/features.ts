import {
  accountRoutes,
  addressRoutes,
  forgetOldSignIns,
  memberRoutes,
  recordRoles,
} from './accounts';
import { attemptRoutes } from './attempts';
import { blockRoutes } from './blocks';
import { cartRoutes } from './cart';
import { announceStartedSales, catalogueRoutes, repairCatalogue } from './catalogue';
import { changeRoutes } from './changes';
import { renewDemoSales } from './demo';
import { deskRoutes } from './desk';
import { favouriteRoutes } from './favourites';
import { forgetOldKeys, takingFiles, type Routes } from './http';
import { forgetOldAttempts } from './limits';
import { discardUnusedUploads, mediaRoutes } from './media';
import { forgetOldNotifications, notificationRoutes } from './notifications';
import { keepDeadlines, orderRoutes } from './orders';
import { payLinkRoutes } from './payLinks';
import { paymentRoutes } from './payments';
import { returnRoutes } from './returns';
import { reviewRoutes } from './reviews';
import { rewardRoutes } from './rewards';
import { settingsRoutes } from './settings';
import { spreadsheetRoutes } from './spreadsheet';
import type { Shop } from './shop';
import { sendOrderMessages } from './sms';
import { uploadRoutes } from './uploads';

export const ROUTES: Routes<Shop>[] = [
  catalogueRoutes,
  settingsRoutes,
  mediaRoutes,
  takingFiles(uploadRoutes),
  accountRoutes,
  addressRoutes,
  memberRoutes,
  cartRoutes,
  favouriteRoutes,
  reviewRoutes,
  rewardRoutes,
  orderRoutes,
  attemptRoutes,
  paymentRoutes,
  payLinkRoutes,
  changeRoutes,
  returnRoutes,
  deskRoutes,
  blockRoutes,
  notificationRoutes,
  takingFiles(spreadsheetRoutes),
];

/** Does whatever is due. It must be safe to run on several servers at once. */
export type Job = (shop: Shop, stop?: AbortSignal) => Promise<void>;

export const JOBS: Job[] = [
  keepDeadlines,
  renewDemoSales,
  announceStartedSales,
  repairCatalogue,
  sendOrderMessages,
  recordRoles,
  discardUnusedUploads,
  forgetOldKeys,
  forgetOldAttempts,
  forgetOldSignIns,
  forgetOldNotifications,
];
