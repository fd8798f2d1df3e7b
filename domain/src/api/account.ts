import * as z from 'zod';
import { LIMITS } from '../limits';
import { POINTS_KINDS } from '../points';
import { variantSummary } from './catalogue';
import * as field from './fields';

const { id, cents, instant, optional } = field;

export const ROLES = ['customer', 'staff'] as const;

/** GET and PATCH /me */
export const user = z.object({
  id,
  phone: z.string(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  owner: z.boolean(),
  pointsBalance: z.int(),
  inviteCode: z.string(),
  profileComplete: z.boolean(),
  profileBonusOpen: z.boolean().describe('Adding a name and an e-mail would earn its points'),
});
export type User = z.infer<typeof user>;

export const profilePatch = z.object({ name: field.optionalName, email: optional(field.email) });
export type ProfilePatch = z.input<typeof profilePatch>;

/** POST /auth/otp */
export const codeRequest = z.object({ phone: field.mobile });

/** POST /auth/verify. An unknown invite code at first sign-in is `invalid` and spends nothing. */
export const signIn = profilePatch.extend({
  phone: field.mobile,
  code: field.signInCode,
  inviteCode: optional(field.inviteCode),
});
export type SignIn = z.input<typeof signIn>;

export const session = z.object({
  token: z.string(),
  user,
  isNew: z.boolean().describe('This sign-in made the account. An invite code counts only then'),
});
export type Session = z.infer<typeof session>;

export const deliveryAddress = z.object({
  governorateId: id,
  city: field.name,
  street: field.text(),
  details: field.optionalText,
  phone: optional(field.mobile),
});
export type DeliveryAddress = z.input<typeof deliveryAddress>;

/** POST /me/addresses, and any part of it for PATCH /me/addresses/:id. */
export const addressInput = deliveryAddress.extend({
  label: field.optionalName,
  isDefault: z.boolean().optional(),
});
export type AddressInput = z.input<typeof addressInput>;

export const address = z.object({
  id,
  label: z.string().nullable(),
  governorateId: id,
  governorateAr: z.string(),
  governorateEn: z.string(),
  city: z.string(),
  street: z.string(),
  details: z.string().nullable(),
  phone: z.string().nullable(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof address>;

export const cartLines = z
  .array(z.object({ variantId: id, qty: field.qty }))
  .max(LIMITS.orderLines);

/** POST /cart/merge: quantities are summed and capped at stock. */
export const cartMerge = z.object({
  lines: cartLines,
  keepSoldOut: z.boolean().optional().describe('A sold-out line stays, for the buyer to remove'),
});

/** POST /cart/changes: added to whatever the cart holds by then. A line may pass its stock. */
export const cartChanges = z.object({
  lines: z
    .array(z.object({ variantId: id, delta: z.int().min(-LIMITS.lineQty).max(LIMITS.lineQty) }))
    .max(LIMITS.orderLines),
});
export type CartChanges = z.infer<typeof cartChanges>;

/** PUT /cart/lines/:variantId: 0 removes; above stock is `quantity_unavailable`. */
export const cartQuantity = z.object({ qty: z.int().min(0).max(LIMITS.lineQty) });

/** The answer of every cart route. */
export const cart = z.object({ lines: z.array(variantSummary.extend({ qty: z.int() })) });
export type Cart = z.infer<typeof cart>;

/** PUT /favourites/:variantId. An alert left out stays as it is, and starts on. */
export const favouriteAlerts = z
  .object({ alertPrice: z.boolean(), alertStock: z.boolean() })
  .partial();

/** The items of GET /favourites, and the answer of the PUT. */
export const favourite = variantSummary.extend({
  alertPrice: z.boolean(),
  alertStock: z.boolean(),
  priceAtSaveCents: cents,
});
export type Favourite = z.infer<typeof favourite>;

/** POST /products/:id/reviews answers Review. POST /staff/reviews/:id/hide hides one. */
export const reviewInput = z.object({ stars: z.int().min(1).max(5), text: field.optionalText });

export const review = z.object({
  id,
  stars: z.int(),
  text: z.string(),
  firstName: z.string().nullable(),
  createdAt: instant,
});
export type Review = z.infer<typeof review>;

/** GET /products/:id/reviews */
export const reviews = field.pageOf(review).extend({
  starCounts: z.array(z.int()).describe('How many gave 1, 2, 3, 4 and 5 stars'),
  canReview: z.boolean().describe('The reader received the product and has not reviewed it'),
});
export type Reviews = z.infer<typeof reviews>;

/** GET /points */
export const points = field
  .pageOf(
    z.object({
      id: z.string(),
      delta: z.int(),
      kind: z.enum(POINTS_KINDS).describe('A `reversal` above 0 restores spent points'),
      at: instant,
      orderId: id.nullable(),
      orderNumber: z.string().nullable(),
    }),
  )
  .extend({ balance: z.int() });
export type Points = z.infer<typeof points>;
