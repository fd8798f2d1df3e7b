// A product's colours, fabrics and sizes, listed once, and the variants that they multiply into.

import type {
  StaffProduct,
  StaffVariant,
  VariantInput,
} from '@showroom/domain/api/manage-catalogue';
import { suggestSkus } from '@showroom/domain/codes';
import { spellingKey } from '@showroom/domain/spelling';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import { variantFields } from '../forms';

export const SIZE_FIELDS = ['sizeLabel', 'widthCm', 'lengthCm', 'heightCm'] as const;
export type Size = { id: number } & Record<(typeof SIZE_FIELDS)[number], string>;

/** Some of the variants: all of them, a row, a column, or one. */
export interface Scope {
  colour?: string;
  fabric?: string;
  sizeId?: number;
}

export interface Typed {
  ticked: boolean;
  priceCents: string;
  stock: string;
  sku: string;
}

export interface Matrix {
  colours: string[];
  fabrics: string[];
  sizes: Size[];
  /** In the order in which they were typed: the last that covers a variant counts. */
  entries: { scope: Scope; typed: Partial<Typed> }[];
  /** A piece with no colour keeps its photos under the empty name. */
  colourPhotos: Record<string, string[]>;
  fabricPhotos: Record<string, string[]>;
  /** The fabric that a colour's photos show. */
  fabricShown: Record<string, string>;
}

export interface Cell extends Typed {
  key: string;
  scope: Required<Scope>;
  size: Size;
  /** The product has this combination already. */
  stored?: StaffVariant;
}

export const blankSize = (id: number): Size => ({
  id,
  sizeLabel: '',
  widthCm: '',
  lengthCm: '',
  heightCm: '',
});

export const distinct = (names: (string | null)[]) =>
  uniqBy(
    names.flatMap((name) => name || []),
    spellingKey,
  );

/** Starts from what the product has, so that one more colour is one more entry. */
export function matrixOf({ variants }: StaffProduct): Matrix {
  const live = variants.filter(({ archived }) => !archived);
  const sizes = uniqBy(live, ({ sizeLabel }) => sizeLabel).map((variant, id) => ({
    id,
    sizeLabel: variant.sizeLabel ?? '',
    widthCm: String(variant.widthCm ?? ''),
    lengthCm: String(variant.lengthCm ?? ''),
    heightCm: String(variant.heightCm ?? ''),
  }));
  const matrix: Matrix = {
    colours: distinct(live.map(({ colour }) => colour)),
    fabrics: distinct(live.map(({ fabric }) => fabric)),
    sizes: sizes.length > 0 ? sizes : [blankSize(0)],
    entries: [],
    colourPhotos: {},
    fabricPhotos: {},
    fabricShown: {},
  };
  // Combinations of these that the product lacks were left out on purpose.
  const lacking = live.length > 0 ? combinations(matrix) : [];
  const named = ({ size, scope }: (typeof lacking)[number]) =>
    scope.colour || scope.fabric || size.sizeLabel;
  return {
    ...matrix,
    entries: lacking.filter(named).map(({ scope }) => ({ scope, typed: { ticked: false } })),
  };
}

const orNone = (names: string[]) => (names.length > 0 ? names : ['']);

export const filledSizes = ({ sizes }: Matrix) =>
  sizes.filter((size) => SIZE_FIELDS.some((name) => size[name].trim()));

export const countOf = (matrix: Matrix) =>
  orNone(matrix.colours).length * orNone(matrix.fabrics).length * (filledSizes(matrix).length || 1);

function combinations(matrix: Matrix) {
  const filled = filledSizes(matrix);
  const sizes = filled.length > 0 ? filled : [matrix.sizes[0] ?? blankSize(0)];
  return sizes.flatMap((size) =>
    orNone(matrix.fabrics).flatMap((fabric) =>
      orNone(matrix.colours).map((colour) => ({
        size,
        scope: { colour, fabric, sizeId: size.id },
      })),
    ),
  );
}

export const covers = (scope: Scope, { scope: own }: Pick<Cell, 'scope'>) =>
  (['colour', 'fabric', 'sizeId'] as const).every(
    (axis) => (scope[axis] ?? own[axis]) === own[axis],
  );

export function withEntry(matrix: Matrix, scope: Scope, typed: Partial<Typed>): Matrix {
  const replaced = (entry: Matrix['entries'][number]) =>
    isEqual(entry.scope, scope) && isEqual(Object.keys(entry.typed), Object.keys(typed));
  return {
    ...matrix,
    entries: [...matrix.entries.filter((entry) => !replaced(entry)), { scope, typed }],
  };
}

const optionsKey = (...names: (string | null)[]) =>
  names.map((name) => spellingKey(name ?? '')).join('\n');

export const isNew = (cell: Cell) => cell.ticked && !cell.stored;

export function cellsOf(matrix: Matrix, { code, variants }: StaffProduct): Cell[] {
  const live = variants.filter(({ archived }) => !archived);
  const stored = new Map(
    live.map((one) => [optionsKey(one.colour, one.fabric, one.sizeLabel), one]),
  );
  const skus = suggestSkus(
    code,
    variants.map(({ sku }) => sku),
    countOf(matrix),
  );
  return combinations(matrix).map(({ size, scope }) => {
    const cell: Cell = {
      key: JSON.stringify(scope),
      scope,
      size,
      stored: stored.get(optionsKey(scope.colour, scope.fabric, size.sizeLabel)),
      ticked: true,
      priceCents: '',
      stock: '',
      sku: skus[0] ?? '',
    };
    for (const entry of matrix.entries)
      if (covers(entry.scope, cell)) Object.assign(cell, entry.typed);
    if (isNew(cell)) skus.shift();
    return cell;
  });
}

/** The fabric of which a colour's photos are: the one chosen, else the first that it comes in. */
export function fabricShown(matrix: Matrix, cells: Cell[], colour: string) {
  const fabrics = distinct(
    cells
      .filter((cell) => isNew(cell) && cell.scope.colour === colour)
      .map(({ scope }) => scope.fabric),
  );
  return {
    fabrics,
    shown: fabrics.find((fabric) => fabric === matrix.fabricShown[colour]) ?? fabrics[0] ?? '',
  };
}

/** The other fabrics get no photo, and so borrow the colour's with a label that says so. */
function photosOf(matrix: Matrix, cells: Cell[], { scope: { colour, fabric } }: Cell): string[] {
  const ofFabric = matrix.fabricPhotos[fabric] ?? [];
  const borrows = ofFabric.length === 0 && fabric !== fabricShown(matrix, cells, colour).shown;
  return borrows ? [] : [...(matrix.colourPhotos[colour] ?? []), ...ofFabric];
}

/** Messages, by `problemKey`. */
export type Problems = Map<string, string>;

export const problemKey = (owner: Cell | Size, field: string) =>
  `${'key' in owner ? owner.key : owner.id} ${field}`;

/** The variants to add, one for each new cell, or else what is wrong. */
export function readMatrix(matrix: Matrix, cells: Cell[]) {
  const problems: Problems = new Map();
  const labels = new Set<string>();
  for (const size of filledSizes(matrix)) {
    const label = spellingKey(size.sizeLabel);
    if (labels.has(label))
      problems.set(problemKey(size, 'sizeLabel'), label ? 'alreadyUsed' : 'required');
    labels.add(label);
  }
  const variants = cells.filter(isNew).flatMap((cell): VariantInput[] => {
    const { scope, size, sku, priceCents, stock } = cell;
    const imageKeys = photosOf(matrix, cells, cell);
    const read = variantFields.safeParse({ ...scope, ...size, sku, priceCents, stock, imageKeys });
    for (const { path, message } of read.error?.issues ?? []) {
      const field = String(path[0]);
      problems.set(problemKey(field in size ? size : cell, field), message);
    }
    return read.data ? [{ ...read.data, stock: read.data.stock ?? 0 }] : [];
  });
  return { variants, problems };
}
