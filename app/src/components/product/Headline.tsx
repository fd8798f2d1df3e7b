import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Price } from '@/components/ui/Price';
import { Row, Stack } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';

interface Props {
  name: string;
  rating?: { ratingAvg: number; ratingCount: number };
  price: { priceCents: number; compareAtCents: number | null };
  /** Stands beside the price. */
  children?: ReactNode;
}

/** A longer name is set smaller, to leave room for the pickers. */
const ONE_LINE = 24;

const Title = memo(function Title({ name, rating }: Pick<Props, 'name' | 'rating'>) {
  return (
    <Row spread>
      <AppText
        variant={name.length > ONE_LINE ? 'heading' : 'title'}
        level={2}
        style={styles.shrink}
        testID="product-name"
      >
        {name}
      </AppText>
      {!!rating?.ratingCount && <Stars value={rating.ratingAvg} count={rating.ratingCount} />}
    </Row>
  );
});

export function Headline({ name, rating, price, children }: Props) {
  return (
    <Stack gap="none">
      <Title name={name} rating={rating} />
      <Row spread wrap>
        <Price
          cents={price.priceCents}
          compareAtCents={price.compareAtCents}
          testID="product-price"
        />
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
