import type { PaymentAccount } from '@showroom/domain/api/shop';
import { PAYMENT_METHODS, type PaymentMethod } from '@showroom/domain/orderSteps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentAccountSheet } from '@/components/manage/PaymentAccountSheet';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePaymentAccounts } from '@/services/manage/queries';
import { useUser } from '@/stores/session';
import { isolate, ltr } from '@/utils/ltr';

export function PaymentAccountsScreen() {
  const { t } = useTranslation(['manage', 'payment']);
  const isOwner = !!useUser()?.owner;
  const query = usePaymentAccounts();
  const [opened, setOpened] = useState<{ method: PaymentMethod; account?: PaymentAccount }>();

  function stateOf(account?: PaymentAccount) {
    if (!account) return <Badge tone="warning" label={t('accounts.notSet')} />;
    return account.active ? (
      <Badge tone="good" label={t('accounts.offered')} />
    ) : (
      <Badge tone="quiet" label={t('hidden')} />
    );
  }

  return (
    <Screen title={t('accounts.title')} onRefresh={query.refetch}>
      {isOwner ? (
        <AppText color="quiet">{t('accounts.hint')}</AppText>
      ) : (
        <Notice text={t('accounts.ownerOnly')} />
      )}
      <QueryView query={query}>
        {(accounts) => (
          <Card>
            {PAYMENT_METHODS.map((method) => {
              const account = accounts.find((stored) => stored.method === method);
              return (
                <ListRow
                  key={method}
                  title={t(`payment:methods.${method}`)}
                  detail={account && `${isolate(account.holder)}\n${ltr(account.accountNumber)}`}
                  trailing={stateOf(account)}
                  onPress={isOwner ? () => setOpened({ method, account }) : undefined}
                />
              );
            })}
          </Card>
        )}
      </QueryView>
      {opened && (
        <PaymentAccountSheet
          {...opened}
          title={t(`payment:methods.${opened.method}`)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
