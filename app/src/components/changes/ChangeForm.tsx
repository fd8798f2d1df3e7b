import type { Order } from '@showroom/domain/api/orders';
import { guestMayCancel } from '@showroom/domain/orderActions';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { PhoneField } from '@/components/account/PhoneField';
import { TotalsSummary } from '@/components/checkout/TotalsSummary';
import { CodeNeeded } from '@/components/orders/CodeNeeded';
import { NotYourPhone } from '@/components/payment/NotYourPhone';
import { Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { ReasonField } from '@/components/ui/ReasonField';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { Unfolding } from '@/components/ui/Unfolding';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { ValueRow } from '@/components/ui/ValueRow';
import { CHANGE_PARTS, type ChangePart } from '@/navigation/routes';

import { ChangeFooter } from './ChangeFooter';
import { LineEditor } from './LineEditor';
import { PlaceEditor } from './PlaceEditor';
import type { TypedChange } from './typedFields';
import { type ChangeDraft, useChangeForm } from './useChangeForm';

interface PartProps {
  order: Order;
  draft: ChangeDraft;
  forStaff: boolean;
}

function Pieces({
  order,
  draft,
  forStaff,
  scrollRef,
}: PartProps & { scrollRef: RefObject<ScrollView | null> }) {
  const { t } = useTranslation('changes');
  return (
    <>
      {order.lines.map((line) => (
        <Unfolding key={line.id} gap="lg" scrollRef={scrollRef}>
          <LineEditor
            line={line}
            draft={draft.draftOf(line)}
            onChange={(next) => draft.setDraft(line, next)}
            removable={order.lines.length > 1}
            forStaff={forStaff}
          />
          <Divider />
        </Unfolding>
      ))}
      <Hint>{t('toAdd')}</Hint>
    </>
  );
}

function Contact({ order, draft: { form }, forStaff }: PartProps) {
  const { t } = useTranslation('changes');
  return (
    <Stack>
      <FormField
        control={form.control}
        name="contactName"
        label={t('contact.name')}
        autoComplete="name"
      />
      {forStaff || !order.placedAsGuest ? (
        <PhoneField control={form.control} name="contactPhone" label={t('contact.phone')} />
      ) : (
        <NotYourPhone order={order} />
      )}
    </Stack>
  );
}

function NewTotals({ draft: { plan, touched } }: Pick<PartProps, 'draft'>) {
  const { t } = useTranslation(['changes', 'orders']);
  if (!touched || !plan || 'problem' in plan) return null;
  const { totals, quote } = plan;
  return (
    <Section title={t('newTotals')}>
      <TotalsSummary totals={{ ...totals, pointsDiscountCents: totals.pointsUsed }}>
        {quote.pointsRestored > 0 && (
          <ValueRow
            label={t('orders:money.points')}
            value={String(quote.pointsRestored)}
            color="good"
            testID="pointsRestored"
          />
        )}
      </TotalsSummary>
    </Section>
  );
}

interface Props {
  order: Order;
  opensOn: ChangePart;
  forStaff: boolean;
  /** Shown above the form. */
  news: ReactNode;
  saved: boolean;
  onSaved: () => void;
}

/** One draft for the pieces, the place and the contact, confirmed together. */
export function ChangeForm({ order, opensOn, forStaff, news, saved, onSaved }: Props) {
  const { t } = useTranslation('changes');
  const [part, setPart] = useState(opensOn);
  const draft = useChangeForm(order, forStaff);
  const scrollRef = useRef<ScrollView>(null);
  const shared = { order, draft, forStaff };

  function showProblem({ place, contactName, contactPhone }: FieldErrors<TypedChange>) {
    if (place) setPart('place');
    else if (contactName ?? contactPhone) setPart('contact');
  }

  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      footer={<ChangeFooter {...shared} onInvalid={showProblem} onDone={onSaved} />}
    >
      {news}
      <Row wrap role="radiogroup" aria-label={t('title')}>
        {CHANGE_PARTS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`parts.${name}`)}
            leading={
              draft.edited[name] && (
                <Icon icon={PencilLine} size={16} color={name === part ? 'onAction' : 'warning'} />
              )
            }
            selected={name === part}
            onPress={() => setPart(name)}
            testID={`part-${name}`}
          />
        ))}
      </Row>
      {part === 'pieces' && <Pieces {...shared} scrollRef={scrollRef} />}
      {part === 'place' && <PlaceEditor form={draft.form} forStaff={forStaff} />}
      {part === 'contact' && <Contact {...shared} />}
      {forStaff && (
        <ReasonField
          control={draft.form.control}
          name="reason"
          label={t('staff.reason')}
          presets={t('staff.reasons', { returnObjects: true })}
        />
      )}
      <NewTotals draft={draft} />
      {!guestMayCancel(order) && <CodeNeeded order={order} />}
      <UnsavedGuard unsaved={draft.touched && !saved} />
    </Screen>
  );
}
