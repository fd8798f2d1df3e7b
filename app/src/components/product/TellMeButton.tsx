import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useFailureText } from '@/i18n/errorText';
import { useChangeFavourite, useFavourites } from '@/services/favourites';
import { requireSignIn } from '@/stores/signInRequest';

/** Saves a sold-out variant with its stock alert on. A second press turns the alert off. */
export function TellMeButton({
  variantId,
  style,
}: { variantId: string } & Pick<ButtonProps, 'style'>) {
  const { t } = useTranslation('product');
  const failureText = useFailureText();
  const change = useChangeFavourite(variantId);
  const waiting = useFavourites().data?.some(
    (saved) => saved.variantId === variantId && saved.alertStock,
  );

  async function toggle() {
    if (!(await requireSignIn())) return;
    change.mutate(
      { alertStock: !waiting },
      {
        onSuccess: () => !waiting && showToast(t('willTellToast')),
        onError: (error) => showToast(failureText(error), { tone: 'error' }),
      },
    );
  }

  return (
    <Button
      small
      variant={waiting ? 'secondary' : 'primary'}
      label={t(waiting ? 'willTell' : 'tellMe')}
      busy={change.isPending}
      onPress={() => void toggle()}
      style={style}
      testID="tell-me"
    />
  );
}
