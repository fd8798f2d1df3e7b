CREATE TABLE "pay_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "sms_to" text;--> statement-breakpoint
ALTER TABLE "governorates" ADD COLUMN "min_days" integer;--> statement-breakpoint
ALTER TABLE "governorates" ADD COLUMN "max_days" integer;--> statement-breakpoint
ALTER TABLE "shop_settings" ADD COLUMN "name_ar" text;--> statement-breakpoint
ALTER TABLE "shop_settings" ADD COLUMN "name_en" text;--> statement-breakpoint
ALTER TABLE "shop_settings" ADD COLUMN "whatsapp_phone" text;--> statement-breakpoint
ALTER TABLE "shop_settings" ADD COLUMN "return_terms_ar" text;--> statement-breakpoint
ALTER TABLE "shop_settings" ADD COLUMN "return_terms_en" text;--> statement-breakpoint
ALTER TABLE "shop_settings" ADD COLUMN "privacy_terms_ar" text;--> statement-breakpoint
ALTER TABLE "shop_settings" ADD COLUMN "privacy_terms_en" text;--> statement-breakpoint
ALTER TABLE "pay_links" ADD CONSTRAINT "pay_links_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;