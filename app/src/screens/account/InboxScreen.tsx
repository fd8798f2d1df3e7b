import { useFocusEffect } from '@react-navigation/native';
import type { Notification } from '@showroom/domain/api/notifications';
import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useDates } from '@/hooks/useDates';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useInbox } from '@/services/notifications/inbox';
import { openNotice, toNotice } from '@/services/notifications/notice';
import { markNoticesRead, useSeenNotices } from '@/stores/seenNotices';

function InboxItem({ notification }: { notification: Notification }) {
  const dates = useDates();
  const unread = useSeenNotices((seen) => seen.unreadIds.includes(notification.id));
  const { title, body, target } = toNotice(notification);
  return (
    <Tappable onPress={() => openNotice(target)} testID="inbox-item">
      <Card tone={unread ? 'action' : undefined}>
        <Row gap="ms">
          <Icon icon={target.orderId ? Package : Heart} color={unread ? 'action' : 'quiet'} />
          <Stack gap="none" grow>
            <AppText strong>{title}</AppText>
            <AppText>{body}</AppText>
            <Hint>{dates.dateTime(notification.at)}</Hint>
          </Stack>
        </Row>
      </Card>
    </Tappable>
  );
}

export function InboxScreen() {
  const { t } = useTranslation(['account', 'frame']);
  const inbox = useInbox();
  const refresh = usePullToRefresh(inbox.refetch);
  // On leaving, so that what is new stays marked while it is being read.
  useFocusEffect(useCallback(() => markNoticesRead, []));

  return (
    <Screen title={t('frame:titles.Inbox')} scroll={false} padded={!inbox.data}>
      <QueryView query={inbox}>
        {(notifications) => (
          <CardList
            {...refresh}
            data={notifications}
            renderItem={({ item }) => <InboxItem notification={item} />}
            onEndReached={() => void inbox.fetchNextPage({ cancelRefetch: false })}
            ListEmptyComponent={
              <EmptyState icon={Bell} title={t('notices.none')} text={t('notices.noneText')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
