import { zodResolver } from '@hookform/resolvers/zod';
import { trackRequest } from '@showroom/domain/api/orders';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/account/PhoneField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { failedWith } from '@/services/api';
import { type Tracked, trackOrder } from '@/services/tracking';

interface Props {
  number?: string;
  onFound: (found: Tracked) => void;
}

export function TrackForm({ number = '', onFound }: Props) {
  const { t } = useTranslation(['tracking', 'errors']);
  const track = useMutation({ mutationFn: trackOrder, onSuccess: onFound });
  const form = useForm({
    resolver: zodResolver(trackRequest),
    defaultValues: { number, phone: '' },
  });
  const submit = form.handleSubmit((request) => {
    if (!track.isPending) track.mutate(request);
  });

  return (
    <Screen title={t('title')}>
      <AppText color="quiet">{t('intro')}</AppText>
      <FormField
        control={form.control}
        name="number"
        label={t('number')}
        ltr
        autoCapitalize="characters"
        placeholder="A-240517"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
        testID="track-number"
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('phone')}
        returnKeyType="search"
        onSubmitEditing={() => void submit()}
        testID="track-phone"
      />
      {failedWith(track.error, 'not_found') ? (
        <Notice tone="error" title={t('errors:failures.not_found')} text={t('notFoundText')} />
      ) : (
        <InlineError error={track.error} />
      )}
      <Button
        label={t('submit')}
        busy={track.isPending}
        onPress={() => void submit()}
        testID="track"
      />
    </Screen>
  );
}
