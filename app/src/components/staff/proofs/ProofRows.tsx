import type { QueuedProof } from '@showroom/domain/api/staff';
import { expectedOn } from '@showroom/domain/desk';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/theme';
import { money } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

import { Age } from '../desk/Age';
import { Cell, type Column, NameCell } from '../desk/Table';

/** A statement is matched by a reference's last digits, so it is the start that is cut. */
function Reference({ proof: { reference, needsAmount } }: { proof: QueuedProof }) {
  const { t } = useTranslation('staff');
  return (
    <Row gap="xs" style={styles.shrinks}>
      {reference ? (
        <Cell strong ellipsizeMode="head" style={styles.reference}>
          {ltr(reference)}
        </Cell>
      ) : (
        <Cell color="quiet">{t('proof.receipt')}</Cell>
      )}
      {needsAmount && <Icon icon={TriangleAlert} size={16} color="warning" />}
    </Row>
  );
}

const amountOf = ({ amountCents, defaultCents, order }: QueuedProof) =>
  money(amountCents ?? defaultCents ?? expectedOn(order));

const senderOf = (proof: QueuedProof) => proof.senderName ?? proof.contactName;

export function useProofColumns(): Column<QueuedProof>[] {
  const { t } = useTranslation(['staff', 'payment']);
  return [
    { title: t('proof.reference'), share: 7, cell: (proof) => <Reference proof={proof} /> },
    { title: t('columns.amount'), share: 5, cell: (proof) => <Cell>{amountOf(proof)}</Cell> },
    { title: t('proof.sender'), share: 6, cell: (proof) => <NameCell name={senderOf(proof)} /> },
    {
      title: t('columns.method'),
      share: 4.5,
      cell: ({ account }) => (
        <Cell variant="caption">{t(`payment:methods.${account.method}`)}</Cell>
      ),
    },
    { title: t('columns.age'), share: 2.5, cell: (proof) => <Age since={proof.submittedAt} /> },
  ];
}

/** A closed proof in a phone's list. */
export function ProofRow({ proof, onPress }: { proof: QueuedProof; onPress: () => void }) {
  const { t } = useTranslation('payment');
  return (
    <Tappable once onPress={onPress} testID="proof-row">
      <Card gap="none" style={styles.row}>
        <Row spread>
          <Reference proof={proof} />
          <Cell strong style={styles.whole}>
            {amountOf(proof)}
          </Cell>
        </Row>
        <Row>
          <Stack grow>
            <Cell variant="caption" color="quiet">
              {`${t(`methods.${proof.account.method}`)} · ${isolate(senderOf(proof))}`}
            </Cell>
          </Stack>
          <Age since={proof.submittedAt} />
        </Row>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  whole: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
  // A browser knows no `head`, but cuts right-to-left text on its left.
  reference: { flexShrink: 1, writingDirection: 'rtl' },
});
