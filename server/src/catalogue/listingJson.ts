import type { Card, Listing } from '@showroom/domain/api/catalogue';
import { FACETS } from '@showroom/domain/listing';

/** JSON as its UTF-8 bytes, one to a character, so that joining and sending only copy memory. */
const encoded = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('latin1');

// A card is replaced, never changed, so its bytes last exactly as long as it does.
const cards = new WeakMap<Card, string>();
const facetValues = new Map<string, string>();

function encodedOnce<Key>(
  known: Pick<Map<Key, string>, 'get'> & { set(key: Key, json: string): unknown },
  key: Key,
) {
  let json = known.get(key);
  if (json === undefined) known.set(key, (json = encoded(key)));
  return json;
}

/** What `JSON.stringify` gives, which would spend longer on the Arabic than the listing takes. */
export function listingJson({ items, total, nextCursor, facets }: Listing): Buffer {
  const counts = FACETS.map((facet) => {
    const values = facets[facet].map(
      ({ value, count }) => `{"value":${encodedOnce(facetValues, value)},"count":${count}}`,
    );
    return `"${facet}":[${values.join()}]`;
  });
  const page = items.map((card) => encodedOnce(cards, card));
  const cursor = nextCursor === undefined ? '' : `"nextCursor":"${nextCursor}",`;
  const json = `{"items":[${page.join()}],"total":${total},${cursor}"facets":{${counts.join()}}}`;
  return Buffer.from(json, 'latin1');
}
