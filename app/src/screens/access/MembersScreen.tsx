import type { Member } from '@showroom/domain/api/access';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { MemberSheet, RemoveMemberSheet } from '@/components/access/MemberSheets';
import { SheetButton } from '@/components/staff/forms/SheetButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useMembers } from '@/services/access';
import { useUser } from '@/stores/session';
import { phoneText } from '@/utils/format';
import { isolate } from '@/utils/ltr';

function MemberCard({ member, isOnlyOwner }: { member: Member; isOnlyOwner: boolean }) {
  const { t } = useTranslation('access');
  const { name, phone, owner } = member;
  return (
    <Card gap="xs" testID="member">
      <ListRow
        title={name ? isolate(name) : phoneText(phone)}
        detail={name && phoneText(phone)}
        trailing={owner && <Badge tone="action" label={t('members.owner')} />}
      />
      {isOnlyOwner ? (
        <Hint>{t('members.onlyOwner')}</Hint>
      ) : (
        <Row wrap>
          <SheetButton label={t('members.edit')}>
            {(close) => <MemberSheet member={member} onClose={close} />}
          </SheetButton>
          <SheetButton label={t('members.remove')}>
            {(close) => <RemoveMemberSheet phone={phone} onClose={close} />}
          </SheetButton>
        </Row>
      )}
    </Card>
  );
}

function Members() {
  const { t } = useTranslation('access');
  const query = useMembers();
  const owners = query.data?.filter(({ owner }) => owner).length;
  return (
    <Screen title={t('members.title')} onRefresh={query.refetch}>
      <SheetButton small={false} variant="primary" label={t('members.add')}>
        {(close) => <MemberSheet onClose={close} />}
      </SheetButton>
      <QueryView query={query}>
        {(members) =>
          members.map((one) => (
            <MemberCard key={one.phone} member={one} isOnlyOwner={one.owner && owners === 1} />
          ))
        }
      </QueryView>
    </Screen>
  );
}

export function MembersScreen() {
  const { t } = useTranslation('access');
  if (useUser()?.owner) return <Members />;
  return (
    <Screen title={t('members.title')}>
      <EmptyState icon={LockKeyhole} title={t('members.ownersOnly')} />
    </Screen>
  );
}
