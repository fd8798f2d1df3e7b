import type { StaffProduct } from '@showroom/domain/api/manage-catalogue';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMore } from '@/components/ui/ShowMore';
import { useSettled } from '@/hooks/useSettled';
import { useStaffProducts } from '@/services/manage/queries';

import { ProductSearchBox } from './ProductSearchBox';

interface Props {
  title: string;
  onClose: () => void;
  /** Draws what can be picked of a product that is on sale. */
  children: (product: StaffProduct) => ReactNode;
}

export function ProductPicker({ children, ...sheet }: Props) {
  const { t } = useTranslation('manage');
  const [search, setSearch] = useState('');
  const query = useStaffProducts(useSettled(search));
  return (
    <Sheet visible {...sheet}>
      <ProductSearchBox value={search} onChangeText={setSearch} />
      <QueryView query={query}>
        {(products) => {
          const live = products.filter(({ archived }) => !archived);
          if (live.length === 0) return <AppText color="quiet">{t('products.noMatch')}</AppText>;
          return live.map((product) => <Fragment key={product.id}>{children(product)}</Fragment>);
        }}
      </QueryView>
      <ShowMore query={query} />
    </Sheet>
  );
}
