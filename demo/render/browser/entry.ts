import type { Shot, StudioPage } from '../variant';
import { expose } from './engine/expose';
import { RANGE } from './range';
import { studio } from './sets/studio';

function photograph({ scene, variant, largest }: Shot): string {
  const product = RANGE[variant.productCode];
  if (!product) throw new Error(`There is no model for ${variant.productCode}.`);
  const [build, pose, stage] = product;
  const model = build(variant);
  return expose(scene === 'room' ? stage(model, variant) : studio(model, build(largest), pose));
}

Object.assign(globalThis, { photograph } satisfies StudioPage);
