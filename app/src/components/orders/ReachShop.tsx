import type { Order } from '@showroom/domain/api/orders';
import { StyleSheet } from 'react-native';

import { CallShopButton } from '@/components/account/CallShopButton';
import { AskOnWhatsApp } from '@/components/shop/AskOnWhatsApp';
import { Row } from '@/components/ui/Stack';

export function ReachShop({ order }: { order: Order }) {
  return (
    <Row wrap>
      <AskOnWhatsApp small about={{ orderNumber: order.number }} style={styles.half} />
      <CallShopButton small style={styles.half} />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
