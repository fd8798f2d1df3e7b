import type { BlockedPhone } from '@showroom/domain/api/access';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/access/BlockSheet';
import { SheetButton } from '@/components/staff/forms/SheetButton';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { useDates } from '@/hooks/useDates';
import { useReasonText } from '@/i18n/presets';
import { useBlockedPhones, useUnblockPhone } from '@/services/access';
import { phoneText, staffNameText } from '@/utils/format';

function UnblockSheet({ phone, onClose }: { phone: string; onClose: () => void }) {
  const { t } = useTranslation('access');
  const unblock = useUnblockPhone();
  return (
    <ConfirmSheet
      visible
      title={t('blocked.lift')}
      text={t('blocked.liftText', { phone: phoneText(phone) })}
      confirmLabel={t('blocked.liftConfirm')}
      busy={unblock.isPending}
      error={unblock.error}
      onConfirm={() => unblock.mutate(phone, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function BlockCard({ block: { phone, reason, blockedByName, at } }: { block: BlockedPhone }) {
  const { t } = useTranslation('access');
  const { dateTime } = useDates();
  const reasonText = useReasonText();
  return (
    <Card gap="xs" testID="blocked-phone">
      <ListRow title={phoneText(phone)} detail={reasonText(reason)} />
      <Hint>
        {[dateTime(at), blockedByName && staffNameText(blockedByName)].filter(Boolean).join(' · ')}
      </Hint>
      <SheetButton label={t('blocked.lift')}>
        {(close) => <UnblockSheet phone={phone} onClose={close} />}
      </SheetButton>
    </Card>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation('access');
  const query = useBlockedPhones();
  return (
    <Screen title={t('blocked.title')} onRefresh={query.refetch}>
      <BlockButton />
      <QueryView query={query}>
        {(blocks) =>
          blocks.length === 0 ? (
            <EmptyState icon={PhoneOff} title={t('blocked.none')} text={t('blocked.noneText')} />
          ) : (
            blocks.map((block) => <BlockCard key={block.phone} block={block} />)
          )
        }
      </QueryView>
      <ShowMore query={query} />
    </Screen>
  );
}
