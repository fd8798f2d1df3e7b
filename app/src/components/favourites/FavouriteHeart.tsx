import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import { useFailureText } from '@/i18n/errorText';
import { useChangeFavourite, useIsFavourite } from '@/services/favourites';
import { requireSignIn } from '@/stores/signInRequest';
import type { ColorName } from '@/theme';

/** A guest's tap asks for sign-in, and then saves. */
export function FavouriteHeart({
  variantId,
  ground = 'scrim',
}: {
  variantId: string;
  ground?: ColorName;
}) {
  const { t } = useTranslation('frame');
  const failureText = useFailureText();
  const change = useChangeFavourite(variantId);
  const stored = useIsFavourite(variantId);
  const saved = change.isPending ? change.variables !== null : stored;

  async function toggle() {
    if (!(await requireSignIn())) return;
    change.mutate(saved ? null : {}, {
      onError: (error) => showToast(failureText(error), { tone: 'error' }),
    });
  }

  return (
    <IconButton
      once
      icon={Heart}
      label={t(saved ? 'removeFavourite' : 'saveFavourite')}
      color={saved ? 'action' : 'text'}
      filled={saved}
      ground={ground}
      onPress={() => void toggle()}
      testID="favourite-heart"
    />
  );
}
