import { LIMITS } from '@showroom/domain/limits';
import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { useLabel } from '@/i18n/language';

import { PhotosInput } from '../PhotosField';
import { type Cell, fabricShown, isNew, type Matrix } from './matrix';

const FABRIC_PHOTOS = 3;

interface Props {
  matrix: Matrix;
  cells: Cell[];
  /** An upload ends long after it began, so each change is made to the matrix as it is by then. */
  onChange: Dispatch<SetStateAction<Matrix>>;
}

export function MatrixPhotos({ matrix, cells, onChange }: Props) {
  const { t } = useTranslation('manage');
  const labelOf = useLabel();
  const namesOf = (axis: 'colour' | 'fabric') => [
    ...new Set(cells.filter(isNew).map(({ scope }) => scope[axis])),
  ];
  const fabrics = namesOf('fabric').filter(Boolean);
  const put =
    (list: 'colourPhotos' | 'fabricPhotos' | 'fabricShown', name: string) =>
    (value: string | string[]) =>
      onChange((now) => ({ ...now, [list]: { ...now[list], [name]: value } }));
  return (
    <>
      {namesOf('colour').map((colour) => {
        const keys = matrix.colourPhotos[colour] ?? [];
        const { fabrics: options, shown } = fabricShown(matrix, cells, colour);
        return (
          <Card key={colour}>
            <PhotosInput
              label={colour ? t('matrix.photosOf', { name: labelOf(colour) }) : t('variant.photos')}
              keys={keys}
              most={LIMITS.variantPhotos - FABRIC_PHOTOS}
              onChange={put('colourPhotos', colour)}
            />
            {keys.length > 0 && options.length > 1 && (
              <ChipChoice
                label={t('matrix.fabricShown')}
                options={options}
                labelOf={labelOf}
                value={shown}
                onChange={put('fabricShown', colour)}
              />
            )}
          </Card>
        );
      })}
      {fabrics.map((fabric) => (
        <Card key={fabric}>
          <PhotosInput
            label={t('matrix.photosOf', { name: labelOf(fabric) })}
            keys={matrix.fabricPhotos[fabric] ?? []}
            most={FABRIC_PHOTOS}
            onChange={put('fabricPhotos', fabric)}
          />
        </Card>
      ))}
    </>
  );
}
