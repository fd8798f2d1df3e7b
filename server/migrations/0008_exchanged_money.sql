ALTER TABLE "returns" ADD COLUMN "exchanged_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "returns" SET "exchanged_cents" = "credit_cents" WHERE "status" = 'received';
