CREATE TYPE "public"."entitlement_status" AS ENUM('active', 'grace', 'expired');--> statement-breakpoint
CREATE TYPE "public"."product" AS ENUM('cigarette', 'heated', 'vape', 'hookah');--> statement-breakpoint
CREATE TYPE "public"."subscription_plan" AS ENUM('weekly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."coach_role" AS ENUM('user', 'coach');--> statement-breakpoint
CREATE TYPE "public"."crisis_kind" AS ENUM('self_harm', 'medical');--> statement-breakpoint
CREATE TYPE "public"."decision_kind" AS ENUM('approve', 'reject', 'remove', 'dismiss');--> statement-breakpoint
CREATE TYPE "public"."post_status" AS ENUM('pending', 'approved', 'rejected', 'removed');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'abuse', 'harmful_advice', 'at_risk', 'personal_data', 'other');--> statement-breakpoint
CREATE TYPE "public"."craving_trigger" AS ENUM('stress', 'coffee', 'meals', 'friends', 'alcohol', 'boredom', 'waking', 'breaks', 'mood');--> statement-breakpoint
CREATE TYPE "public"."crisis_outcome" AS ENUM('resisted', 'slipped', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."score_band" AS ENUM('low', 'moderate', 'high', 'very_high');--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"registered_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" "subscription_plan" NOT NULL,
	"status" "entitlement_status" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"original_transaction_id" text NOT NULL,
	CONSTRAINT "entitlements_transaction_unique" UNIQUE("original_transaction_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"products" "product"[] DEFAULT '{}' NOT NULL,
	"daily_units" smallint,
	"cost_per_day" numeric,
	"quit_at" timestamp (3) with time zone,
	"display_name" text,
	"plan" jsonb DEFAULT '{"checklist":{},"goal":null,"ifThen":{},"reasons":[]}'::jsonb NOT NULL,
	CONSTRAINT "profiles_daily_units" CHECK ("profiles"."daily_units" between 0 and 200),
	CONSTRAINT "profiles_cost_per_day" CHECK ("profiles"."cost_per_day" between 0 and 10000000),
	CONSTRAINT "profiles_display_name" CHECK (char_length("profiles"."display_name") between 1 and 30)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"staff" boolean DEFAULT false NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_currency" CHECK ("users"."currency" ~ '^[A-Z]{3}$')
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"exchange" integer NOT NULL,
	"role" "coach_role" NOT NULL,
	"text" text NOT NULL,
	"crisis" "crisis_kind",
	"interrupted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "coach_messages_pkey" PRIMARY KEY("user_id","id"),
	CONSTRAINT "coach_messages_order" UNIQUE("user_id","exchange","role")
);
--> statement-breakpoint
CREATE TABLE "coach_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" date,
	"timezone" text,
	"used" smallint DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	"leased_until" timestamp (3) with time zone,
	"answering" uuid,
	CONSTRAINT "coach_states_used" CHECK ("coach_states"."used" >= 0)
);
--> statement-breakpoint
CREATE TABLE "bars" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"anonymous" boolean NOT NULL,
	"post_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"moderator_id" uuid,
	CONSTRAINT "bars_one_each" UNIQUE("author_id","anonymous")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"anonymous" boolean NOT NULL,
	"post_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	CONSTRAINT "blocks_one_each" UNIQUE("blocker_id","author_id","anonymous")
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"moderator_id" uuid,
	"version" integer NOT NULL,
	"decision" "decision_kind" NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "decisions_one_each" UNIQUE("post_id","version")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"parent_id" uuid,
	"is_reply" boolean NOT NULL,
	"anonymous" boolean NOT NULL,
	"author_name" text NOT NULL,
	"text" text NOT NULL,
	"status" "post_status" DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"at_risk" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "posts_text" CHECK (char_length("posts"."text") between 1 and 1000),
	CONSTRAINT "posts_reply" CHECK ("posts"."is_reply" or "posts"."parent_id" is null),
	CONSTRAINT "posts_reason" CHECK (("posts"."status" in ('rejected', 'removed')) = ("posts"."reject_reason" is not null)),
	CONSTRAINT "posts_published" CHECK ("posts"."status" = 'pending' or ("posts"."status" = 'rejected') = ("posts"."published_at" is null))
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "reports_one_each" UNIQUE("post_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attempts_pkey" PRIMARY KEY("user_id","id"),
	CONSTRAINT "attempts_order" CHECK ("attempts"."started_at" <= "attempts"."ended_at")
);
--> statement-breakpoint
CREATE TABLE "crisis_sessions" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"steps_reached" smallint,
	"outcome" "crisis_outcome",
	"trigger" "craving_trigger",
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "crisis_sessions_pkey" PRIMARY KEY("user_id","id"),
	CONSTRAINT "crisis_sessions_steps" CHECK ("crisis_sessions"."steps_reached" between 1 and 5),
	CONSTRAINT "crisis_sessions_order" CHECK ("crisis_sessions"."started_at" <= "crisis_sessions"."ended_at"),
	CONSTRAINT "crisis_sessions_whole" CHECK ("crisis_sessions"."deleted_at" is not null or num_nulls("crisis_sessions"."started_at", "crisis_sessions"."ended_at", "crisis_sessions"."steps_reached", "crisis_sessions"."outcome") = 0)
);
--> statement-breakpoint
CREATE TABLE "rituals" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"date" date NOT NULL,
	"committed" boolean NOT NULL,
	"mood" smallint,
	"craving" smallint,
	"lesson_id" text,
	CONSTRAINT "rituals_pkey" PRIMARY KEY("user_id","date"),
	CONSTRAINT "rituals_mood" CHECK ("rituals"."mood" between 1 and 5),
	CONSTRAINT "rituals_craving" CHECK ("rituals"."craving" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "slips" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"at" timestamp (3) with time zone,
	"note" text,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "slips_pkey" PRIMARY KEY("user_id","id"),
	CONSTRAINT "slips_note" CHECK (char_length("slips"."note") between 1 and 200),
	CONSTRAINT "slips_whole" CHECK ("slips"."deleted_at" is not null or num_nulls("slips"."at") = 0)
);
--> statement-breakpoint
CREATE TABLE "test_results" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"answers" jsonb NOT NULL,
	"score" smallint NOT NULL,
	"band" "score_band" NOT NULL,
	"triggers" jsonb NOT NULL,
	"ai_summary" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "test_results_pkey" PRIMARY KEY("user_id","id"),
	CONSTRAINT "test_results_score" CHECK ("test_results"."score" between 0 and 100),
	CONSTRAINT "test_results_summary" CHECK (char_length("test_results"."ai_summary") between 1 and 400)
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_states" ADD CONSTRAINT "coach_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bars" ADD CONSTRAINT "bars_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bars" ADD CONSTRAINT "bars_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bars" ADD CONSTRAINT "bars_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_parent_id_posts_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crisis_sessions" ADD CONSTRAINT "crisis_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rituals" ADD CONSTRAINT "rituals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slips" ADD CONSTRAINT "slips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_tokens_user" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkey_challenges_user" ON "passkey_challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "bars_order" ON "bars" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "bars_post" ON "bars" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "bars_moderator" ON "bars" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "blocks_author" ON "blocks" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "blocks_post" ON "blocks" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "decisions_moderator" ON "decisions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "posts_feed" ON "posts" USING btree ("published_at","id") WHERE "posts"."status" = 'approved' and not "posts"."is_reply";--> statement-breakpoint
CREATE INDEX "posts_replies" ON "posts" USING btree ("parent_id","published_at","id") WHERE "posts"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_author" ON "posts" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_queue" ON "posts" USING btree ((not "at_risk"),"created_at","id") WHERE "posts"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("post_id") WHERE "reports"."settled_at" is null;--> statement-breakpoint
CREATE INDEX "attempts_changes" ON "attempts" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "crisis_sessions_changes" ON "crisis_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "rituals_changes" ON "rituals" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "slips_changes" ON "slips" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "test_results_changes" ON "test_results" USING btree ("user_id","revision");