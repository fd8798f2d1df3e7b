import { formatCents } from '@showroom/domain/money';
import type { OrderStep } from '@showroom/domain/orderSteps';

export function signInText(code: string): string {
  return `رمز الدخول: ${code}\nصالح لخمس دقائق. لا تعطه لأحد.`;
}

const notAccepted = () => 'لم نتمكن من تأكيد الحوالة. افتح الطلب لمعرفة السبب.';

const stillDue = (amount: string) => `المتبقي للدفع ${amount}`;

/** The staff decisions that need the buyer. No typed text goes into a message. */
const STEP_TEXTS: Partial<Record<OrderStep, (amount: string, day: string) => string>> = {
  proof_rejected: notAccepted,
  late_proof_rejected: notAccepted,
  approval_taken_back: notAccepted,
  payment_short: (amount) => `وصلتنا دفعتك. المتبقي ${amount}`,
  payment_confirmed: () => 'وصلتنا حوالتك وتم تأكيد الطلب. شكراً لك.',
  balance_proof_rejected: notAccepted,
  awaiting_balance: stillDue,
  balance_due: stillDue,
  order_confirmed: () => 'تم تأكيد الطلب. شكراً لك.',
  contact_corrected: () => 'صحّحت الصالة اسم المستلم أو رقمه.',
  changed_by_staff: () => 'عدّلت الصالة طلبك. افتحه للتفاصيل.',
  reopened: () => 'أعدنا فتح طلبك. افتحه للتفاصيل.',
  deadline_extended: () => 'مدّدنا مهلة الدفع. افتح الطلب لمعرفة الموعد.',
  delivery_planned: (_, day) => `موعد توصيل طلبك ${day}`,
  delivery_unplanned: () => 'تأجّل موعد التوصيل، وسنبلغك بالجديد.',
  out_for_delivery: () => 'طلبك في الطريق إليك.',
  ready_for_pickup: () => 'طلبك جاهز للاستلام من الصالة.',
  cancelled_by_staff: () => 'ألغت الصالة الطلب. افتحه لمعرفة السبب.',
  refund_sent: (amount) => `أعدنا إليك ${amount}`,
  refund_withdrawn: (amount) => `أُلغيت إعادة ${amount}. راجع الطلب.`,
  refund_unsent: (amount) => `لم تتم إعادة ${amount}. راجع الطلب.`,
};

export function goesBySms(step: OrderStep): boolean {
  return step in STEP_TEXTS;
}

export function stepText(orderNumber: string, step: OrderStep, amountCents = 0, day = ''): string {
  const dayFirst = day.split('-').reverse().join('/');
  return `الطلب ${orderNumber}: ${STEP_TEXTS[step]?.(formatCents(amountCents), dayFirst)}`;
}

export function movedText(orderNumber: string): string {
  return `الطلب ${orderNumber}: نُقل إلى رقم آخر. إن كان طلبك فاتصل بالصالة.`;
}
