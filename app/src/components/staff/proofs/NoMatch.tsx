import { useNavigation } from '@react-navigation/native';
import { deskSearchOf, isTooShort } from '@showroom/domain/desk';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import type { Navigation } from '@/navigation/routes';

interface Props {
  q: string;
  /** Whether unpaid orders are listed under this. */
  offersOrders: boolean;
  /** Given while one method's tab may be hiding the proof. */
  onAllMethods?: () => void;
}

/** No waiting proof has the searched text: says where else to look. */
export function NoMatch({ q, offersOrders, onAllMethods }: Props) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation<Navigation>();
  if (isTooShort(deskSearchOf(q))) return <Notice text={t('search.tooShort')} />;
  return (
    <Notice
      title={t('search.noProof')}
      text={t(offersOrders ? 'search.unpaidOrders' : 'search.tryOther')}
      testID="no-proof"
    >
      <Row wrap>
        {onAllMethods && (
          <Button variant="link" label={t('search.allMethods')} onPress={onAllMethods} />
        )}
        <Button
          variant="link"
          label={t('search.allOrders')}
          onPress={() => navigation.push('StaffOrders', { q })}
        />
      </Row>
    </Notice>
  );
}
