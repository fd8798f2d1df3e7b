import { zodResolver } from '@hookform/resolvers/zod';
import { reviewInput } from '@showroom/domain/api/account';
import { BONUS_POINTS } from '@showroom/domain/points';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Stack';
import { StarPicker } from '@/components/ui/Stars';
import { showToast } from '@/components/ui/Toast';
import { useWriteReview } from '@/services/reviews';

/** The form outlives its sheet, so closing that loses nothing typed. */
export function WriteReview({ productId }: { productId: string }) {
  const { t } = useTranslation('product');
  const [open, setOpen] = useState(false);
  const write = useWriteReview(productId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reviewInput),
    defaultValues: { stars: 0, text: '' },
  });
  const stars = useController({ control, name: 'stars' });

  const send = handleSubmit((review) =>
    write.mutate(review, {
      onSuccess: () => {
        setOpen(false);
        showToast(t('reviews.thanks'));
      },
    }),
  );

  return (
    <>
      <Button
        variant="secondary"
        icon={PenLine}
        label={t('reviews.write')}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        visible={open}
        title={t('reviews.write')}
        text={t('reviews.reward', { points: BONUS_POINTS.review })}
        confirmLabel={t('reviews.send')}
        busy={write.isPending}
        error={write.error}
        onConfirm={() => void send()}
        onClose={() => setOpen(false)}
      >
        <Stack gap="none">
          <AppText strong>{t('reviews.stars')}</AppText>
          <StarPicker
            label={t('reviews.stars')}
            value={stars.field.value}
            onChange={stars.field.onChange}
          />
          {stars.fieldState.error && (
            <AppText role="alert" variant="caption" color="error">
              {t('reviews.starsMissing')}
            </AppText>
          )}
        </Stack>
        <FormField control={control} name="text" label={t('reviews.text')} optional multiline />
      </ConfirmSheet>
    </>
  );
}
