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
import { Cell, type Column } from '../desk/Table';

/** A statement is matched by a reference's last digits, so it is the start that is cut. */
const SHOWN_OF_REFERENCE = 12;

function Reference({ proof: { reference, needsAmount } }: { proof: QueuedProof }) {
  const { t } = useTranslation('staff');
  const ending = reference?.slice(-SHOWN_OF_REFERENCE);
  return (
    <Row gap="xs">
      {ending ? (
        <Cell strong>{ltr(ending === reference ? ending : `…${ending}`)}</Cell>
      ) : (
        <Cell color="quiet">{t('proof.receipt')}</Cell>
      )}
      {needsAmount && <Icon icon={TriangleAlert} size={16} color="warning" />}
    </Row>
  );
}

const amountOf = ({ amountCents, defaultCents, order }: QueuedProof) =>
  money(amountCents ?? defaultCents ?? expectedOn(order));

const senderOf = (proof: QueuedProof) => isolate(proof.senderName ?? proof.contactName);

export function useProofColumns(): Column<QueuedProof>[] {
  const { t } = useTranslation(['staff', 'payment']);
  return [
    { title: t('proof.reference'), share: 7, cell: (proof) => <Reference proof={proof} /> },
    { title: t('columns.amount'), share: 5, cell: (proof) => <Cell>{amountOf(proof)}</Cell> },
    { title: t('proof.sender'), share: 6, cell: (proof) => <Cell>{senderOf(proof)}</Cell> },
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
        <Row spread wrap>
          <Reference proof={proof} />
          <Cell strong>{amountOf(proof)}</Cell>
        </Row>
        <Row>
          <Stack grow>
            <Cell variant="caption" color="quiet">
              {`${t(`methods.${proof.account.method}`)} · ${senderOf(proof)}`}
            </Cell>
          </Stack>
          <Age since={proof.submittedAt} />
        </Row>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
