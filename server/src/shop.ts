import type { WithCatalogue } from './catalogue';
import type { WithMode } from './sms';
import type { Storage } from './storage';

/** What a running server has. A feature names only the parts that it needs. */
export type Shop = Storage & WithCatalogue & WithMode;
