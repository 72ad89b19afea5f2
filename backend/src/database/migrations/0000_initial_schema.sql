CREATE TYPE "public"."user_role" AS ENUM('dieter', 'pro');--> statement-breakpoint
CREATE TYPE "public"."ai_feature" AS ENUM('sentence', 'photo', 'menu', 'fridge', 'plan', 'review');--> statement-breakpoint
CREATE TYPE "public"."quota_period" AS ENUM('total', 'day');--> statement-breakpoint
CREATE TYPE "public"."link_state" AS ENUM('pending', 'active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."photo_purpose" AS ENUM('meal', 'dish', 'body');--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "user_role" DEFAULT 'dieter' NOT NULL,
	"display_name" text,
	"language" text DEFAULT 'en' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"last_record_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "ai_quota_counters" (
	"user_id" uuid NOT NULL,
	"period" "quota_period" NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone,
	CONSTRAINT "ai_quota_counters_user_id_period_pk" PRIMARY KEY("user_id","period")
);
--> statement-breakpoint
CREATE TABLE "ai_results" (
	"user_id" uuid NOT NULL,
	"request_id" text NOT NULL,
	"feature" "ai_feature" NOT NULL,
	"result" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ai_results_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "ai_usage" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"feature" "ai_feature" NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "ai_usage_user_id_date_feature_pk" PRIMARY KEY("user_id","date","feature")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"premium" boolean NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "premium_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"duration_days" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"redeemed_at" timestamp with time zone,
	"redeemed_by" uuid
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid,
	"pro_id" uuid,
	"code" text NOT NULL,
	"state" "link_state" DEFAULT 'pending' NOT NULL,
	"label" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "links_code_unique" UNIQUE("code"),
	CONSTRAINT "links_active_pair_check" CHECK ("links"."state" <> 'active' or ("links"."client_id" <> "links"."pro_id") is true)
);
--> statement-breakpoint
CREATE TABLE "media_deletions" (
	"storage_prefix" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"photo_key" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" "photo_purpose" NOT NULL,
	"storage_prefix" text NOT NULL,
	"byte_count" bigint NOT NULL,
	"unreferenced_since" timestamp with time zone,
	CONSTRAINT "photos_user_id_photo_key_pk" PRIMARY KEY("user_id","photo_key")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "sockets" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"renewed_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"date" date,
	"updated_at" bigint NOT NULL,
	"device_id" text NOT NULL,
	"data" jsonb,
	"photo_keys" uuid[],
	"revision" bigint NOT NULL,
	"data_bytes" integer GENERATED ALWAYS AS (coalesce(octet_length(data::text), 0)) STORED NOT NULL,
	CONSTRAINT "records_user_id_type_id_pk" PRIMARY KEY("user_id","type","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_quota_counters" ADD CONSTRAINT "ai_quota_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_results" ADD CONSTRAINT "ai_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_usage" ADD CONSTRAINT "ai_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "premium_codes" ADD CONSTRAINT "premium_codes_redeemed_by_users_id_fk" FOREIGN KEY ("redeemed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_pro_id_users_id_fk" FOREIGN KEY ("pro_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sockets" ADD CONSTRAINT "sockets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sockets" ADD CONSTRAINT "sockets_token_hash_sessions_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "premium_codes_user_index" ON "premium_codes" USING btree ("redeemed_by");--> statement-breakpoint
CREATE INDEX "links_client_index" ON "links" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "links_pro_index" ON "links" USING btree ("pro_id");--> statement-breakpoint
CREATE UNIQUE INDEX "links_active_pair_index" ON "links" USING btree ("client_id","pro_id") WHERE "links"."state" = 'active';--> statement-breakpoint
CREATE INDEX "photos_key_index" ON "photos" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "sockets_user_index" ON "sockets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sockets_session_index" ON "sockets" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "records_revision_index" ON "records" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "records_date_index" ON "records" USING btree ("user_id","type","date");--> statement-breakpoint
CREATE INDEX "records_photo_keys_index" ON "records" USING gin ("photo_keys") WHERE "records"."photo_keys" is not null;