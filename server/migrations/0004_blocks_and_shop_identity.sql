CREATE TABLE "blocked_phones" (
	"phone" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "blocked_phones_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reason" text NOT NULL,
	"blocked_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shop_identity" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"shop_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"folder_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"folder_path" text,
	CONSTRAINT "shop_identity_one_row" CHECK ("shop_identity"."single")
);
--> statement-breakpoint
ALTER TABLE "favourites" ADD COLUMN "stock_alerted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "blocked_phones" ADD CONSTRAINT "blocked_phones_blocked_by_users_id_fk" FOREIGN KEY ("blocked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_age" ON "notifications" USING btree ("at");--> statement-breakpoint
INSERT INTO "shop_identity" DEFAULT VALUES;
