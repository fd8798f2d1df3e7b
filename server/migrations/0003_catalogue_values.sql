CREATE TABLE "catalogue_values" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "catalogue_values_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"former_names" text[] DEFAULT '{}' NOT NULL,
	"name_en" text,
	"colours" text[] DEFAULT '{}' NOT NULL,
	"image_key" text,
	"described" boolean DEFAULT false NOT NULL,
	CONSTRAINT "catalogue_values_name" UNIQUE("kind","name")
);
--> statement-breakpoint
ALTER TABLE "variants" ALTER COLUMN "colour" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "variants" ALTER COLUMN "size_label" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "variants" ALTER COLUMN "width_cm" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "variants" ALTER COLUMN "length_cm" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ALTER COLUMN "colour" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ALTER COLUMN "size_label" DROP NOT NULL;--> statement-breakpoint
CREATE INDEX "catalogue_values_described" ON "catalogue_values" USING btree ("name") WHERE "catalogue_values"."described";--> statement-breakpoint
-- Each spelling in use, with the name that it becomes: its value's most used spelling, else the first.
-- `key` is spellingKey and `tidy` is tidyName, from domain/src/spelling.ts.
CREATE TEMPORARY TABLE spellings AS
WITH used AS (
  SELECT kind, typed, count(*) AS uses, min(seq) AS first FROM (
    SELECT 'colour', colour, seq FROM variants
    UNION ALL SELECT 'fabric', fabric, seq FROM variants
    UNION ALL SELECT 'sizeLabel', size_label, seq FROM variants
    UNION ALL SELECT 'category', category, seq FROM products
    UNION ALL SELECT 'material', material, seq FROM products
    UNION ALL SELECT 'origin', origin, seq FROM products
    UNION ALL SELECT 'weave', weave, seq FROM products
    UNION ALL SELECT 'collection', name_ar, seq FROM collections
  ) AS every (kind, typed, seq)
  WHERE typed <> '' GROUP BY kind, typed
), folded AS (
  SELECT *,
    btrim(regexp_replace(normalize(regexp_replace(typed,
      '[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]', '', 'g'), NFC),
      '[\s\u00a0\u2000-\u200a\u202f\u205f\u3000]+', ' ', 'g')) AS tidy,
    regexp_replace(regexp_replace(translate(lower(regexp_replace(normalize(typed, NFKD),
      '[\u00ad\u0300-\u036f\u0610-\u061a\u061c\u0621\u0640\u064b-\u065f\u0670\u06d6-\u06dd\u06df-\u06e4\u06e7\u06e8\u06ea-\u06ed\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff]', '', 'g')),
      'ٱةىیک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹', 'اهييك01234567890123456789'),
      '\s+', ' ', 'g'), '(?<![0-9]) | (?![0-9])', '', 'g') AS key
  FROM used
)
SELECT kind, typed, first,
  first_value(tidy) OVER (PARTITION BY kind, key ORDER BY uses DESC, first) AS name
FROM folded;--> statement-breakpoint
INSERT INTO catalogue_values (id, kind, name)
SELECT gen_random_uuid(), kind, name FROM spellings GROUP BY kind, name ORDER BY kind, min(first);--> statement-breakpoint
-- Variants that become twins both stay: buyers choose between them by their codes.
UPDATE variants SET colour = name FROM spellings WHERE kind = 'colour' AND typed = colour AND name <> typed;--> statement-breakpoint
UPDATE variants SET fabric = name FROM spellings WHERE kind = 'fabric' AND typed = fabric AND name <> typed;--> statement-breakpoint
UPDATE variants SET size_label = name FROM spellings WHERE kind = 'sizeLabel' AND typed = size_label AND name <> typed;--> statement-breakpoint
UPDATE products SET category = name FROM spellings WHERE kind = 'category' AND typed = category AND name <> typed;--> statement-breakpoint
UPDATE products SET material = name FROM spellings WHERE kind = 'material' AND typed = material AND name <> typed;--> statement-breakpoint
UPDATE products SET origin = name FROM spellings WHERE kind = 'origin' AND typed = origin AND name <> typed;--> statement-breakpoint
UPDATE products SET weave = name FROM spellings WHERE kind = 'weave' AND typed = weave AND name <> typed;--> statement-breakpoint
CREATE TEMPORARY TABLE merged_collections AS
SELECT id, name, first_value(id) OVER same AS kept, bool_or(featured) OVER same AS featured,
  first_value(name_en) OVER (PARTITION BY department, name ORDER BY name_en = name_ar, seq) AS name_en
FROM collections JOIN spellings ON kind = 'collection' AND typed = name_ar
WINDOW same AS (PARTITION BY department, name ORDER BY seq
  ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING);--> statement-breakpoint
UPDATE products SET collection_id = kept FROM merged_collections AS merged
WHERE merged.id = collection_id AND kept <> merged.id;--> statement-breakpoint
DELETE FROM collections WHERE id IN (SELECT id FROM merged_collections WHERE kept <> id);--> statement-breakpoint
UPDATE collections SET name_ar = merged.name, name_en = merged.name_en, featured = merged.featured
FROM merged_collections AS merged WHERE merged.id = collections.id;--> statement-breakpoint
DROP TABLE spellings, merged_collections;
