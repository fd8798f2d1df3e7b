import { useNavigation } from '@react-navigation/native';
import type { Home } from '@showroom/domain/api/catalogue';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { Strip } from '@/components/catalogue/Strip';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useLabel } from '@/i18n/language';
import { radius, space } from '@/theme';

export function CategoryTiles(props: {
  categories: NonNullable<Home['categories']>;
  width: number;
}) {
  const { categories, width } = props;
  const navigation = useNavigation();
  const label = useLabel();
  return (
    <Strip>
      {categories.map(({ name, imageKey, blurhash }) => (
        <Tappable
          key={name}
          role="link"
          onPress={() => navigation.navigate('Listing', { category: name })}
          style={[styles.tile, { width }]}
          testID="category-tile"
        >
          <Picture {...{ imageKey, blurhash, width }} style={styles.picture} />
          <AppText strong align="center" numberOfLines={2}>
            {label(name)}
          </AppText>
        </Tappable>
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.xs },
  picture: { borderRadius: radius.card },
});
