import { formatCents } from '@showroom/domain/money';
import type { OrderStep } from '@showroom/domain/orderSteps';

export function signInText(code: string): string {
  return `رمز الدخول: ${code}\nصالح لخمس دقائق. لا تعطه لأحد.`;
}

const notAccepted = () => 'لم نتمكن من تأكيد الحوالة. افتح الطلب لمعرفة السبب.';

/** The staff decisions that need the buyer. No typed text goes into a message. */
const STEP_TEXTS: Partial<Record<OrderStep, (amount: string) => string>> = {
  proof_rejected: notAccepted,
  late_proof_rejected: notAccepted,
  approval_taken_back: notAccepted,
  payment_short: (amount) => `وصلتنا حوالتك ناقصة. المتبقي ${amount}`,
  payment_confirmed: () => 'وصلتنا حوالتك وتم تأكيد الطلب. شكراً لك.',
  out_for_delivery: () => 'طلبك في الطريق إليك.',
  ready_for_pickup: () => 'طلبك جاهز للاستلام من الصالة.',
  cancelled_by_staff: () => 'ألغت الصالة الطلب. افتحه لمعرفة السبب.',
  refund_sent: (amount) => `أعدنا إليك ${amount}`,
};

export function goesBySms(step: OrderStep): boolean {
  return step in STEP_TEXTS;
}

export function stepText(orderNumber: string, step: OrderStep, amountCents = 0): string {
  return `الطلب ${orderNumber}: ${STEP_TEXTS[step]?.(formatCents(amountCents))}`;
}
