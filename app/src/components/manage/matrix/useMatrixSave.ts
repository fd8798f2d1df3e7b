import type { StaffProduct } from '@showroom/domain/api/manage-catalogue';
import { useState } from 'react';

import { isTransient, refusedFields } from '@/services/api';
import { useAddVariants } from '@/services/manage/catalogue';

import { type Cell, isNew, type Matrix, problemKey, type Problems, readMatrix } from './matrix';

/** Saves a matrix, and says what is wrong with it once a save has been tried. */
export function useMatrixSave(product: StaffProduct, matrix: Matrix, cells: Cell[]) {
  const add = useAddVariants(product.id);
  const [tried, setTried] = useState(false);
  const [unanswered, setUnanswered] = useState<string[]>([]);

  const refused: Problems = new Map();
  for (const [path, problem] of Object.entries(refusedFields(add.error))) {
    const sku = path.endsWith('.sku') && add.variables?.[Number(path.split('.')[1])]?.sku;
    for (const cell of cells)
      if (isNew(cell) && cell.sku.trim() === sku) refused.set(problemKey(cell, 'sku'), problem);
  }

  function save() {
    setTried(true);
    const { variants, problems } = readMatrix(matrix, cells);
    if (problems.size > 0 || variants.length === 0) return;
    add.mutate(variants, {
      onError: (error) => isTransient(error) && setUnanswered(variants.map(({ sku }) => sku)),
    });
  }

  const isStored = (sku: string) => product.variants.some((variant) => variant.sku === sku);
  return {
    save,
    problems: new Map([...refused, ...(tried ? readMatrix(matrix, cells).problems : [])]),
    busy: add.isPending,
    error: add.error,
    saved: add.isSuccess,
    /** A save whose reply was lost has turned out to be in the shop. */
    savedUnheard: !add.isPending && unanswered.length > 0 && unanswered.every(isStored),
  };
}
