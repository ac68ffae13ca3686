CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"company_id" uuid GENERATED ALWAYS AS (id) STORED NOT NULL,
	"name" text NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"ai_instructions" text DEFAULT '' NOT NULL,
	"version_counter" bigint NOT NULL,
	"commit_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"invited_at" timestamp with time zone DEFAULT now() NOT NULL,
	"invite_sent_at" timestamp with time zone,
	"invite_error" text,
	CONSTRAINT "members_role_check" CHECK ("members"."role" in ('admin', 'cataloger', 'photographer'))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"member_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"signing_secret" text NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auctions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"sale_date" date,
	"status" text NOT NULL,
	"platform" text,
	"ai_instructions" text NOT NULL,
	"is_auto_describe_enabled" boolean NOT NULL,
	"ai_batch" jsonb,
	"assigned_member_ids" uuid[] NOT NULL,
	"source" text NOT NULL,
	"external_id" text,
	"merged_into_id" uuid,
	"default_consigner_id" uuid,
	"default_starting_bid" numeric(12, 2),
	"next_lot_number" integer NOT NULL,
	"lot_count" integer NOT NULL,
	"cover_photos" jsonb NOT NULL,
	CONSTRAINT "auctions_status_check" CHECK ("auctions"."status" in ('draft', 'live', 'closed', 'merged'))
);
--> statement-breakpoint
CREATE TABLE "consigners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"auction_id" uuid NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"note" text NOT NULL,
	"commission_pct" numeric(5, 2),
	"merged_into_id" uuid,
	CONSTRAINT "consigners_commission_check" CHECK ("consigners"."commission_pct" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "description_requests" (
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lot_id" uuid NOT NULL,
	"auction_id" uuid NOT NULL,
	"queued_version" bigint NOT NULL,
	"overwrite" boolean NOT NULL,
	"is_batch" boolean NOT NULL,
	"slot_index" integer,
	CONSTRAINT "description_requests_lot_unique" UNIQUE("lot_id")
);
--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"auction_id" uuid,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"platform" text NOT NULL,
	"status" text NOT NULL,
	"counts" jsonb NOT NULL,
	"total_photo_count" integer NOT NULL,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "import_reports" (
	"import_job_id" uuid PRIMARY KEY NOT NULL,
	"problems" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pick_list_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"auction_id" uuid NOT NULL,
	"lot_id" uuid,
	"lot_number" text NOT NULL,
	"bidder_number" text NOT NULL,
	"bidder_name" text NOT NULL,
	"quantity" integer NOT NULL,
	"picked" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid,
	CONSTRAINT "folders_parent_check" CHECK ("folders"."parent_id" <> "folders"."id")
);
--> statement-breakpoint
CREATE TABLE "saved_lots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"quantity" integer NOT NULL,
	"starting_bid" numeric(12, 2),
	"estimate_low" numeric(12, 2),
	"estimate_high" numeric(12, 2),
	"is_priced_per_item" boolean NOT NULL,
	"barcode" text,
	"barcode_type" text,
	"condition" text NOT NULL,
	"dimensions" text NOT NULL,
	"folder_id" uuid,
	"source_lot_id" uuid,
	"created_by" text NOT NULL,
	"use_count" integer NOT NULL,
	CONSTRAINT "saved_lots_estimate_check" CHECK ("saved_lots"."estimate_low" <= "saved_lots"."estimate_high")
);
--> statement-breakpoint
CREATE TABLE "saved_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"sort_key" double precision NOT NULL,
	"storage_key" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"rotation" integer NOT NULL,
	"crop" jsonb,
	"upload_state" text NOT NULL,
	"captured_at" timestamp with time zone NOT NULL,
	"saved_lot_id" uuid NOT NULL,
	"source_photo_id" uuid
);
--> statement-breakpoint
CREATE TABLE "invite_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lookup_cache" (
	"gtin" text PRIMARY KEY NOT NULL,
	"item" jsonb,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"auction_id" uuid NOT NULL,
	"lot_number" text NOT NULL,
	"sort_key" bigint NOT NULL,
	"renumbered_from" text,
	"origins" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"quantity" integer NOT NULL,
	"starting_bid" numeric(12, 2),
	"estimate_low" numeric(12, 2),
	"estimate_high" numeric(12, 2),
	"is_priced_per_item" boolean NOT NULL,
	"barcode" text,
	"barcode_type" text,
	"condition" text NOT NULL,
	"dimensions" text NOT NULL,
	"reserve" numeric(12, 2),
	"consigner_id" uuid,
	"location" text NOT NULL,
	"private_notes" text NOT NULL,
	"sale_result" text,
	"hammer_price" numeric(12, 2),
	"is_approved" boolean NOT NULL,
	"ai_status" text NOT NULL,
	"ai_error" text,
	"ai_fields" text[] NOT NULL,
	"ai_suggestion" jsonb,
	"ai_previous_text" jsonb,
	"ai_hint" text NOT NULL,
	"ai_batch_id" uuid,
	"is_ai_sample" boolean NOT NULL,
	CONSTRAINT "lots_quantity_check" CHECK ("lots"."quantity" >= 1),
	CONSTRAINT "lots_estimate_check" CHECK ("lots"."estimate_low" <= "lots"."estimate_high")
);
--> statement-breakpoint
CREATE TABLE "overwrites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"member_id" uuid NOT NULL,
	"overwrite" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_commits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	"field_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	"company_id" uuid NOT NULL,
	"auction_id" uuid NOT NULL,
	"lot_id" uuid NOT NULL,
	"sort_key" double precision NOT NULL,
	"storage_key" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"rotation" integer NOT NULL,
	"crop" jsonb,
	"upload_state" text NOT NULL,
	"captured_at" timestamp with time zone NOT NULL,
	"position" integer NOT NULL,
	"fingerprint" text,
	CONSTRAINT "photos_rotation_check" CHECK ("photos"."rotation" in (0, 90, 180, 270))
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"result" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "receipts_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auctions" ADD CONSTRAINT "auctions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consigners" ADD CONSTRAINT "consigners_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consigners" ADD CONSTRAINT "consigners_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "description_requests" ADD CONSTRAINT "description_requests_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "description_requests" ADD CONSTRAINT "description_requests_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_reports" ADD CONSTRAINT "import_reports_import_job_id_import_jobs_id_fk" FOREIGN KEY ("import_job_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_list_items" ADD CONSTRAINT "pick_list_items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_list_items" ADD CONSTRAINT "pick_list_items_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_list_items" ADD CONSTRAINT "pick_list_items_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_parent_id_folders_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."folders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_lots" ADD CONSTRAINT "saved_lots_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_lots" ADD CONSTRAINT "saved_lots_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_photos" ADD CONSTRAINT "saved_photos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_photos" ADD CONSTRAINT "saved_photos_saved_lot_id_saved_lots_id_fk" FOREIGN KEY ("saved_lot_id") REFERENCES "public"."saved_lots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_tokens" ADD CONSTRAINT "invite_tokens_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_tokens" ADD CONSTRAINT "reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_consigner_id_consigners_id_fk" FOREIGN KEY ("consigner_id") REFERENCES "public"."consigners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overwrites" ADD CONSTRAINT "overwrites_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "members_pull_index" ON "members" USING btree ("company_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "members_active_user_unique" ON "members" USING btree ("user_id") WHERE "members"."status" = 'active';--> statement-breakpoint
CREATE INDEX "sessions_member_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "auctions_pull_index" ON "auctions" USING btree ("company_id","version");--> statement-breakpoint
CREATE INDEX "consigners_pull_index" ON "consigners" USING btree ("auction_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "consigners_code_unique" ON "consigners" USING btree ("auction_id","code") WHERE "consigners"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "description_requests_order_index" ON "description_requests" USING btree ("auction_id","is_batch","queued_version");--> statement-breakpoint
CREATE INDEX "import_jobs_pull_index" ON "import_jobs" USING btree ("company_id","version");--> statement-breakpoint
CREATE INDEX "pick_list_items_pull_index" ON "pick_list_items" USING btree ("auction_id","version");--> statement-breakpoint
CREATE INDEX "pick_list_items_lot_index" ON "pick_list_items" USING btree ("lot_id");--> statement-breakpoint
CREATE INDEX "folders_pull_index" ON "folders" USING btree ("company_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "folders_name_unique" ON "folders" USING btree (coalesce("parent_id", "company_id"),lower("name")) WHERE "folders"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "saved_lots_pull_index" ON "saved_lots" USING btree ("company_id","version");--> statement-breakpoint
CREATE INDEX "saved_lots_folder_index" ON "saved_lots" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "saved_lots_source_index" ON "saved_lots" USING btree ("source_lot_id");--> statement-breakpoint
CREATE INDEX "saved_photos_pull_index" ON "saved_photos" USING btree ("company_id","version");--> statement-breakpoint
CREATE INDEX "saved_photos_lot_index" ON "saved_photos" USING btree ("saved_lot_id");--> statement-breakpoint
CREATE INDEX "saved_photos_source_index" ON "saved_photos" USING btree ("source_photo_id");--> statement-breakpoint
CREATE INDEX "invite_tokens_member_index" ON "invite_tokens" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "reset_tokens_user_index" ON "reset_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lots_pull_index" ON "lots" USING btree ("auction_id","version");--> statement-breakpoint
CREATE INDEX "lots_consigner_index" ON "lots" USING btree ("consigner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "lots_number_unique" ON "lots" USING btree ("auction_id","lot_number") WHERE "lots"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "lots_sale_order_index" ON "lots" USING btree ("auction_id","sort_key","lot_number") WHERE "lots"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "overwrites_member_index" ON "overwrites" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "photos_pull_index" ON "photos" USING btree ("auction_id","version");--> statement-breakpoint
CREATE INDEX "photos_lot_index" ON "photos" USING btree ("lot_id");