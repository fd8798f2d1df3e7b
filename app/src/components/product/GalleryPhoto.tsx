import type { Product, Variant } from '@showroom/domain/api/catalogue';
import { photosOf } from '@showroom/domain/variantPhotos';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture, pictureUrl } from '@/components/catalogue/Picture';
import { PlainPhoto } from '@/components/catalogue/PlainPhoto';
import { useSettled } from '@/hooks/useSettled';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { useChoice } from './Choice';
import { isOnDevice, useLineIsFree } from './usePrefetchedPhotos';

export function usePhotoLabel(product: Product, variant: Variant) {
  const { t } = useTranslation('product');
  const shown = { ...variant, ...variant.borrowedPhoto };
  const names = { name: useLocalName()(product), options: useOptionsText()(shown) };
  return (page: number) =>
    t(page < variant.imageKeys.length ? 'photos.studio' : 'photos.room', names);
}

interface Props {
  page: number;
  inView: boolean;
  width: number;
}

/** The photos that are out of view wait until the buyer stays on a variant. */
export function GalleryPhoto(props: Props) {
  const { id } = useChoice().variant;
  const lingering = useSettled(id) === id;
  const lineIsFree = useLineIsFree();
  return (props.inView || (lingering && lineIsFree)) && <Photo {...props} />;
}

function Photo({ page, inView, width }: Props) {
  const { product, variant } = useChoice();
  const labelOf = usePhotoLabel(product, variant);
  const key = photosOf(variant)[page];
  if (!key) return null;

  const url = pictureUrl(key, width);
  return (
    <View style={StyleSheet.absoluteFill} testID={inView ? 'product-photo' : undefined}>
      {isOnDevice(url) ? (
        <PlainPhoto url={url} label={labelOf(page)} />
      ) : (
        <Picture
          imageKey={key}
          blurhash={product.blurhashes[key]}
          width={width}
          label={labelOf(page)}
          priority={inView ? 'high' : 'low'}
          loading="eager"
          draggable={false}
        />
      )}
    </View>
  );
}
