CREATE TABLE "accounting_authorizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"grant_id" text,
	"organisations" jsonb
);
--> statement-breakpoint
CREATE TABLE "accounting_connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"tenant_id" text NOT NULL,
	"tenant_name" text NOT NULL,
	"grant_id" text,
	"options" jsonb,
	"options_read_at" timestamp with time zone,
	"sales_account_id" text,
	"payment_account_id" text,
	"tax_types" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"pending_count" integer DEFAULT 0 NOT NULL,
	"last_sync_at" timestamp with time zone,
	"last_error" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	"is_rate_limited" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounting_grants" (
	"id" text PRIMARY KEY NOT NULL,
	"encrypted_tokens" text NOT NULL,
	"refresh_leased_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "accounting_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"due_at" timestamp with time zone,
	"message" text,
	"failure_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"handle" text,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_key" uuid,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"message_policy" text DEFAULT 'everyone' NOT NULL,
	"read_receipts" boolean DEFAULT true NOT NULL,
	"holiday_country" text,
	"default_reminder" integer DEFAULT 10,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"tax_rate_pct" numeric NOT NULL,
	"time_zone" text NOT NULL,
	"address" text,
	"email" text,
	"phone" text,
	"tax_number" text,
	"bank_details" text,
	"logo_key" uuid,
	"payment_terms_days" integer NOT NULL,
	"hourly_rate" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"done" boolean NOT NULL,
	"sort_order" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"tax_number" text,
	"notes" text,
	"archived" boolean NOT NULL,
	"external_accounting_id" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_numbers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"next_quote_no" integer NOT NULL,
	"next_invoice_no" integer NOT NULL,
	"last_quote_no" integer NOT NULL,
	"last_invoice_no" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_assignees" (
	"job_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "job_assignees_job_id_user_id_pk" PRIMARY KEY("job_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "job_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"written_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid,
	"storage_key" uuid NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"source_link" text
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"status" text NOT NULL,
	"scheduled_at" timestamp with time zone,
	"duration_minutes" integer NOT NULL,
	"notes" text,
	"reminders" jsonb NOT NULL,
	"travel_alert" boolean NOT NULL,
	"travel_mode" text NOT NULL,
	"closed_at" timestamp with time zone,
	"scheduled_by_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"signer_name" text NOT NULL,
	"image_key" uuid NOT NULL,
	"signed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"invited_at" timestamp with time zone NOT NULL,
	"invited_by_id" uuid
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"user_id" uuid,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"color" text NOT NULL,
	"is_default" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"calendar_id" uuid,
	"uid" text NOT NULL,
	"category_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"all_day" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"location_name" text,
	"lat" double precision,
	"lng" double precision,
	"travel_alert" boolean NOT NULL,
	"travel_mode" text NOT NULL,
	"reminders" jsonb NOT NULL,
	"notes" text,
	"rrule" text,
	"source_link" text,
	"extra_starts" jsonb NOT NULL,
	"exceptions" jsonb NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "events_owner_uid_unique" UNIQUE("owner_id","uid")
);
--> statement-breakpoint
CREATE TABLE "shared_calendars" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	CONSTRAINT "blocks_pair_unique" UNIQUE("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"contact_user_id" uuid NOT NULL,
	CONSTRAINT "contacts_pair_unique" UNIQUE("user_id","contact_user_id")
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"is_muted" boolean DEFAULT false NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"invited_by_id" uuid,
	"joined_at" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone,
	CONSTRAINT "conversation_members_unique" UNIQUE("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"name" text,
	"pair_key" uuid,
	"creator_id" uuid,
	"version" integer DEFAULT floor(random() * 1e9) NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "conversations_pair_key_unique" UNIQUE("pair_key")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"sender_id" uuid,
	"client_id" text NOT NULL,
	"kind" text NOT NULL,
	"body" text,
	"attachment_key" uuid,
	"file_name" text,
	"size_bytes" integer,
	"aspect_ratio" double precision,
	"invite" jsonb,
	"reply_to_seq" integer,
	"reactions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "messages_seq_unique" UNIQUE("conversation_id","seq"),
	CONSTRAINT "messages_client_id_unique" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid,
	"conversation_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text,
	"transcript" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "countdowns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"emoji" text,
	"target_at" timestamp with time zone NOT NULL,
	"target_date" date,
	"archived" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "busy_sharing" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"is_shared" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"job_id" uuid,
	"kind" text NOT NULL,
	"number" text,
	"status" text NOT NULL,
	"currency" text NOT NULL,
	"lines" jsonb NOT NULL,
	"prices_include_tax" boolean NOT NULL,
	"subtotal" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"amount_paid" bigint NOT NULL,
	"notes" text,
	"issue_date" date,
	"due_date" date,
	"valid_until" date,
	"quote_id" uuid,
	"replaced_id" uuid,
	"mail" jsonb,
	"client_answered_at" timestamp with time zone,
	"external_id" text,
	"synced_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"frozen_parties" jsonb,
	"frozen_logo_key" uuid,
	CONSTRAINT "documents_not_overpaid" CHECK ("documents"."amount_paid" between 0 and abs("documents"."total"))
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"processor_ref" text,
	"reversal_reason" text,
	"reversed_at" timestamp with time zone,
	"carried_amount" bigint NOT NULL,
	"source_payment_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "habit_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"habit_id" uuid NOT NULL,
	"date" date NOT NULL,
	"count" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "habits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"weekdays" jsonb NOT NULL,
	"target_per_day" smallint NOT NULL,
	"reminder_time" text,
	"archived" boolean NOT NULL,
	"start_date" date NOT NULL,
	"past_schedules" jsonb NOT NULL,
	"skips" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "leased_jobs" (
	"name" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"due_at" timestamp with time zone,
	"worker_id" uuid,
	"leased_until" timestamp with time zone,
	CONSTRAINT "leased_jobs_name_subject_id_pk" PRIMARY KEY("name","subject_id")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"object_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "media_files_objectId_unique" UNIQUE("object_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"store" text NOT NULL,
	"token" text NOT NULL,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"calendar_id" uuid NOT NULL,
	"role" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_preferences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"reminders" jsonb NOT NULL,
	"travel_alert" boolean NOT NULL,
	"travel_mode" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_attendees" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"event_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"original_start" text,
	"sender_id" uuid NOT NULL,
	"assignee_id" uuid,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitation_declines" (
	"invitation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "invitation_declines_invitation_id_user_id_pk" PRIMARY KEY("invitation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "invitation_splits" (
	"invitation_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	CONSTRAINT "invitation_splits_invitation_id_event_id_pk" PRIMARY KEY("invitation_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"role" text
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"removed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "removals_user_id_target_id_pk" PRIMARY KEY("user_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "feed_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"position" bigint NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_entries" (
	"record_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"visible" boolean NOT NULL,
	CONSTRAINT "feed_entries_record_id_kind_user_id_pk" PRIMARY KEY("record_id","kind","user_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"route" text NOT NULL,
	"result" json,
	"feed_position" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"merchant_account" text NOT NULL,
	"encrypted_api_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_charges" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"poi_id" text NOT NULL,
	"service_id" text NOT NULL,
	"currency" text NOT NULL,
	"amount" bigint NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_active_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "card_terminals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"poi_id" text NOT NULL,
	"enrolled_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "todo_lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"sort_by" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "todos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"list_id" uuid NOT NULL,
	"title" text NOT NULL,
	"notes" text,
	"priority" text NOT NULL,
	"due_date" date,
	"reminder_time" text,
	"rrule" text,
	"source_link" text,
	"done" boolean NOT NULL,
	"done_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounting_authorizations" ADD CONSTRAINT "accounting_authorizations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounting_authorizations" ADD CONSTRAINT "accounting_authorizations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounting_authorizations" ADD CONSTRAINT "accounting_authorizations_grant_id_accounting_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."accounting_grants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounting_connections" ADD CONSTRAINT "accounting_connections_id_businesses_id_fk" FOREIGN KEY ("id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounting_connections" ADD CONSTRAINT "accounting_connections_grant_id_accounting_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."accounting_grants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounting_records" ADD CONSTRAINT "accounting_records_business_id_accounting_connections_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."accounting_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_numbers" ADD CONSTRAINT "document_numbers_id_businesses_id_fk" FOREIGN KEY ("id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assignees" ADD CONSTRAINT "job_assignees_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assignees" ADD CONSTRAINT "job_assignees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_notes" ADD CONSTRAINT "job_notes_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_notes" ADD CONSTRAINT "job_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_photos" ADD CONSTRAINT "job_photos_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_photos" ADD CONSTRAINT "job_photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_invited_by_id_users_id_fk" FOREIGN KEY ("invited_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_calendar_id_shared_calendars_id_fk" FOREIGN KEY ("calendar_id") REFERENCES "public"."shared_calendars"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_calendars" ADD CONSTRAINT "shared_calendars_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_contact_user_id_users_id_fk" FOREIGN KEY ("contact_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_invited_by_id_users_id_fk" FOREIGN KEY ("invited_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "countdowns" ADD CONSTRAINT "countdowns_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "busy_sharing" ADD CONSTRAINT "busy_sharing_id_team_members_id_fk" FOREIGN KEY ("id") REFERENCES "public"."team_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "busy_sharing" ADD CONSTRAINT "busy_sharing_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_logs" ADD CONSTRAINT "habit_logs_habit_id_habits_id_fk" FOREIGN KEY ("habit_id") REFERENCES "public"."habits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habits" ADD CONSTRAINT "habits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_members" ADD CONSTRAINT "calendar_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_members" ADD CONSTRAINT "calendar_members_calendar_id_shared_calendars_id_fk" FOREIGN KEY ("calendar_id") REFERENCES "public"."shared_calendars"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_preferences" ADD CONSTRAINT "calendar_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_declines" ADD CONSTRAINT "invitation_declines_invitation_id_invitations_id_fk" FOREIGN KEY ("invitation_id") REFERENCES "public"."invitations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_declines" ADD CONSTRAINT "invitation_declines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_splits" ADD CONSTRAINT "invitation_splits_invitation_id_invitations_id_fk" FOREIGN KEY ("invitation_id") REFERENCES "public"."invitations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_splits" ADD CONSTRAINT "invitation_splits_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_id_messages_id_fk" FOREIGN KEY ("id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_counters" ADD CONSTRAINT "feed_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "feed_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_accounts" ADD CONSTRAINT "card_accounts_id_businesses_id_fk" FOREIGN KEY ("id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_charges" ADD CONSTRAINT "card_charges_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_charges" ADD CONSTRAINT "card_charges_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_terminals" ADD CONSTRAINT "card_terminals_business_id_card_accounts_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."card_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todo_lists" ADD CONSTRAINT "todo_lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_list_id_todo_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."todo_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounting_authorizations_business_id_index" ON "accounting_authorizations" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "accounting_authorizations_user_id_index" ON "accounting_authorizations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "accounting_authorizations_grant_id_index" ON "accounting_authorizations" USING btree ("grant_id");--> statement-breakpoint
CREATE INDEX "accounting_connections_grant_id_index" ON "accounting_connections" USING btree ("grant_id");--> statement-breakpoint
CREATE INDEX "accounting_records_business_id_index" ON "accounting_records" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "accounting_records_due_index" ON "accounting_records" USING btree ("business_id","record_type","created_at") WHERE "accounting_records"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "email_codes_email_index" ON "email_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_handle_prefix_index" ON "users" USING btree ("handle" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_avatar_key_index" ON "users" USING btree ("avatar_key");--> statement-breakpoint
CREATE INDEX "businesses_owner_id_index" ON "businesses" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "businesses_logo_key_index" ON "businesses" USING btree ("logo_key");--> statement-breakpoint
CREATE INDEX "checklist_items_job_id_index" ON "checklist_items" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "checklist_items_author_id_index" ON "checklist_items" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "clients_business_id_index" ON "clients" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "job_assignees_user_id_index" ON "job_assignees" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "job_notes_job_id_index" ON "job_notes" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "job_notes_author_id_index" ON "job_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "job_photos_job_id_index" ON "job_photos" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "job_photos_author_id_index" ON "job_photos" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "job_photos_storage_key_index" ON "job_photos" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "jobs_business_id_index" ON "jobs" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "jobs_client_id_index" ON "jobs" USING btree ("client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "signatures_job_id_index" ON "signatures" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "signatures_image_key_index" ON "signatures" USING btree ("image_key");--> statement-breakpoint
CREATE UNIQUE INDEX "team_members_business_id_user_id_index" ON "team_members" USING btree ("business_id","user_id");--> statement-breakpoint
CREATE INDEX "team_members_user_id_index" ON "team_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "team_members_invited_by_id_index" ON "team_members" USING btree ("invited_by_id");--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_one_running_per_user" ON "time_entries" USING btree ("user_id") WHERE "time_entries"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "time_entries_user_id_ended_at_index" ON "time_entries" USING btree ("user_id","ended_at");--> statement-breakpoint
CREATE INDEX "time_entries_job_id_index" ON "time_entries" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "time_entries_business_id_index" ON "time_entries" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "categories_user_id_index" ON "categories" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_category_id_index" ON "events" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "events_calendar_id_index" ON "events" USING btree ("calendar_id") WHERE calendar_id is not null;--> statement-breakpoint
CREATE INDEX "shared_calendars_owner_id_index" ON "shared_calendars" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "contacts_contact_user_id_index" ON "contacts" USING btree ("contact_user_id");--> statement-breakpoint
CREATE INDEX "conversation_members_user_id_index" ON "conversation_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "conversation_members_invited_by_id_index" ON "conversation_members" USING btree ("invited_by_id");--> statement-breakpoint
CREATE INDEX "conversations_creator_id_index" ON "conversations" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_rev_index" ON "messages" USING btree ("conversation_id","rev") WHERE rev > 0;--> statement-breakpoint
CREATE INDEX "messages_attachment_key_index" ON "messages" USING btree ("attachment_key") WHERE attachment_key is not null;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "countdowns_user_id_index" ON "countdowns" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "busy_sharing_user_id_index" ON "busy_sharing" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_business_id_number_index" ON "documents" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "documents_client_id_index" ON "documents" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "documents_job_id_index" ON "documents" USING btree ("job_id") WHERE "documents"."job_id" is not null;--> statement-breakpoint
CREATE INDEX "documents_quote_id_index" ON "documents" USING btree ("quote_id") WHERE "documents"."quote_id" is not null;--> statement-breakpoint
CREATE INDEX "documents_frozen_logo_key_index" ON "documents" USING btree ("frozen_logo_key") WHERE "documents"."frozen_logo_key" is not null;--> statement-breakpoint
CREATE INDEX "documents_sent_deadline_index" ON "documents" USING btree (coalesce("due_date", "valid_until")) WHERE "documents"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "payments_business_id_index" ON "payments" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "payments_document_id_index" ON "payments" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "habit_logs_habit_id_date_index" ON "habit_logs" USING btree ("habit_id","date");--> statement-breakpoint
CREATE INDEX "habits_user_id_index" ON "habits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "leased_jobs_claimable_index" ON "leased_jobs" USING btree ("name",coalesce(leased_until, due_at));--> statement-breakpoint
CREATE INDEX "media_files_uploader_id_index" ON "media_files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "calendar_members_calendar_id_index" ON "calendar_members" USING btree ("calendar_id");--> statement-breakpoint
CREATE INDEX "calendar_members_user_id_index" ON "calendar_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "calendar_preferences_target_id_index" ON "calendar_preferences" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "calendar_preferences_user_id_index" ON "calendar_preferences" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "event_attendees_event_id_index" ON "event_attendees" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "event_attendees_user_id_index" ON "event_attendees" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "handovers_event_id_index" ON "handovers" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "handovers_sender_id_index" ON "handovers" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "handovers_assignee_id_index" ON "handovers" USING btree ("assignee_id");--> statement-breakpoint
CREATE INDEX "invitation_declines_user_id_index" ON "invitation_declines" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invitation_splits_event_id_index" ON "invitation_splits" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "invitations_target_id_index" ON "invitations" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "feed_entries_user_id_position_index" ON "feed_entries" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at") WHERE "idempotency_keys"."result" is not null;--> statement-breakpoint
CREATE INDEX "card_charges_business_id_index" ON "card_charges" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "card_terminals_business_id_index" ON "card_terminals" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "todo_lists_user_id_index" ON "todo_lists" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "todos_list_id_index" ON "todos" USING btree ("list_id");