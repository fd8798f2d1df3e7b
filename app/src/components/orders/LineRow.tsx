import type { OrderLine } from '@showroom/domain/api/orders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/catalogue/Picture';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { radius } from '@/theme';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { Hint } from '@/components/ui/Hint';

export function useLineName(): (line: Pick<OrderLine, 'name' | 'nameEn'>) => string {
  const localName = useLocalName();
  return ({ name, nameEn }) => localName({ nameAr: name, nameEn });
}

export function LinePicture({ line, width = 88 }: { line: OrderLine; width?: number }) {
  return <Picture imageKey={line.imageKey} width={width} style={styles.picture} />;
}

interface Props {
  line: OrderLine;
  /** When only part of the line is meant. */
  qty?: number;
  children?: ReactNode;
}

export function LineRow({ line, qty = line.qty, children }: Props) {
  const lineName = useLineName();
  const optionsText = useOptionsText();
  return (
    <Row gap="ms" testID="order-line">
      <LinePicture line={line} />
      <Stack gap="none" grow>
        <AppText strong>{lineName(line)}</AppText>
        <Hint>{optionsText(line)}</Hint>
        <Row spread wrap>
          <Hint>{ltr(`${qty} × ${money(line.unitPriceCents)}`)}</Hint>
          <AppText strong>{money(qty * line.unitPriceCents)}</AppText>
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.button } });
