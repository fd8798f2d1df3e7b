import type { Spec } from '../../variant';
import type { Setup } from '../engine/expose';
import type { Model } from '../kit/model';

/** Furnishes a room round a product. */
export type Staging = (product: Model, spec: Spec) => Setup;
