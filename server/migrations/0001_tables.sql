CREATE TYPE "public"."release_type" AS ENUM('album', 'ep', 'single');--> statement-breakpoint
CREATE TYPE "public"."entity_type" AS ENUM('artist', 'venue', 'album', 'performance', 'festival', 'setlist', 'news');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."favorite_target_type" AS ENUM('artist', 'performance', 'venue', 'album');--> statement-breakpoint
CREATE TYPE "public"."feedback_category" AS ENUM('bug', 'dataError', 'idea');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('new_show', 'time_changed', 'cancelled', 'status_changed', 'lineup_changed', 'release', 'news');--> statement-breakpoint
CREATE TYPE "public"."notification_subject_type" AS ENUM('performance', 'festival', 'album', 'news');--> statement-breakpoint
CREATE TYPE "public"."performance_status" AS ENUM('scheduled', 'changed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."performance_type" AS ENUM('gig', 'tour', 'festival', 'special');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text NOT NULL,
	"is_editor" boolean DEFAULT false NOT NULL,
	"push_opt_in" boolean DEFAULT true NOT NULL,
	"news_opt_in" boolean DEFAULT false NOT NULL,
	"default_lead_min" integer DEFAULT 10 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_default_lead_min" CHECK ("users"."default_lead_min" in (5, 10, 15, 30))
);
--> statement-breakpoint
CREATE TABLE "additional_album_artists" (
	"album_id" uuid NOT NULL,
	"artist_id" uuid NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "additional_album_artists_album_id_artist_id_pk" PRIMARY KEY("album_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "albums" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"artist_id" uuid NOT NULL,
	"title" text NOT NULL,
	"release_date" date NOT NULL,
	"release_type" "release_type" NOT NULL,
	"record_label" text NOT NULL,
	"description" text NOT NULL,
	"cover_url" text,
	"tracks" jsonb NOT NULL,
	"links" jsonb NOT NULL,
	"external_id" text,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(title) || normalize_track_titles(tracks)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "artists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"genre" text NOT NULL,
	"photo_url" text,
	"bio" text NOT NULL,
	"members" jsonb NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_changes" (
	"entity_type" "entity_type" NOT NULL,
	"entity_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"changed_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "catalog_changes_entity_type_entity_id_pk" PRIMARY KEY("entity_type","entity_id"),
	CONSTRAINT "catalog_changes_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT '1970-01-01T00:00:00Z' NOT NULL,
	CONSTRAINT "catalog_version_singleton" CHECK ("catalog_version"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "performance_snapshots" (
	"performance_id" uuid PRIMARY KEY NOT NULL,
	"performance" jsonb NOT NULL,
	"venue_name" text NOT NULL,
	"artwork_url" text
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_token_hash" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	"apns_token" text,
	"time_zone" text,
	"registered_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "devices_token_hash" UNIQUE("token_hash"),
	CONSTRAINT "devices_apns_token" CHECK (("devices"."platform" = 'ios') = ("devices"."apns_token" is not null))
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"target_type" "favorite_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "favorites_user_id_target_type_target_id_pk" PRIMARY KEY("user_id","target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"category" "feedback_category" NOT NULL,
	"text" varchar(1000) NOT NULL,
	"contact_ok" boolean NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "festivals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"venue_id" uuid NOT NULL,
	"stages" text[] NOT NULL,
	"poster_url" text,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL,
	CONSTRAINT "festivals_dates" CHECK ("festivals"."end_date" >= "festivals"."start_date")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject"),
	CONSTRAINT "identities_user_id" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" text PRIMARY KEY NOT NULL,
	"list_image" "bytea" NOT NULL,
	"detail_image" "bytea" NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"body" text NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL,
	"related_ids" uuid[] NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(title)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"entity_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject_type" "notification_subject_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"image_url" text,
	"start_at" timestamp(3) with time zone,
	"previous_start_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"time_zone" text NOT NULL,
	"throttle_entity_id" uuid NOT NULL,
	"is_push_pending" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lineup_slots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"performance_id" uuid NOT NULL,
	"artist_id" uuid NOT NULL,
	"stage" text,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "lineup_slots_times" CHECK ("lineup_slots"."end_at" > "lineup_slots"."start_at")
);
--> statement-breakpoint
CREATE TABLE "performances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"title" text NOT NULL,
	"type" "performance_type" NOT NULL,
	"status" "performance_status" NOT NULL,
	"venue_id" uuid NOT NULL,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"price_text" text NOT NULL,
	"ticket_url" text,
	"ticket_open_at" timestamp(3) with time zone,
	"poster_url" text,
	"festival_id" uuid,
	"festival_date" date,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(title)) STORED NOT NULL,
	CONSTRAINT "performances_festival_day" UNIQUE("festival_id","festival_date"),
	CONSTRAINT "performances_times" CHECK ("performances"."end_at" > "performances"."start_at"),
	CONSTRAINT "performances_festival_date" CHECK (("performances"."festival_id" is null) = ("performances"."festival_date" is null))
);
--> statement-breakpoint
CREATE TABLE "picks" (
	"user_id" uuid NOT NULL,
	"lineup_slot_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "picks_user_id_lineup_slot_id_pk" PRIMARY KEY("user_id","lineup_slot_id")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"throttle_entity_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"url" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"is_sent" boolean DEFAULT false NOT NULL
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
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "setlists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"performance_id" uuid NOT NULL,
	"artist_id" uuid NOT NULL,
	"songs" jsonb NOT NULL,
	CONSTRAINT "setlists_performance_artist" UNIQUE("performance_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"performance_id" uuid NOT NULL,
	"seat_text" varchar(60) NOT NULL,
	"booking_no" varchar(40),
	"note" varchar(1000),
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "tickets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"address_text" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"capacity" integer,
	"photo_url" text,
	"time_zone" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL,
	CONSTRAINT "venues_coordinates" CHECK (abs("venues"."lat") <= 90 and abs("venues"."lng") <= 180),
	CONSTRAINT "venues_capacity" CHECK ("venues"."capacity" > 0)
);
--> statement-breakpoint
ALTER TABLE "additional_album_artists" ADD CONSTRAINT "additional_album_artists_album_id_albums_id_fk" FOREIGN KEY ("album_id") REFERENCES "public"."albums"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "additional_album_artists" ADD CONSTRAINT "additional_album_artists_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "albums" ADD CONSTRAINT "albums_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festivals" ADD CONSTRAINT "festivals_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineup_slots" ADD CONSTRAINT "lineup_slots_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineup_slots" ADD CONSTRAINT "lineup_slots_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performances" ADD CONSTRAINT "performances_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performances" ADD CONSTRAINT "performances_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "picks" ADD CONSTRAINT "picks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlists" ADD CONSTRAINT "setlists_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlists" ADD CONSTRAINT "setlists_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_performance_id_performance_snapshots_performance_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performance_snapshots"("performance_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_password_email" ON "users" USING btree (lower("email")) WHERE "users"."password_hash" is not null;--> statement-breakpoint
CREATE INDEX "additional_album_artists_artist_id" ON "additional_album_artists" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "albums_updated_at" ON "albums" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "albums_artist_id" ON "albums" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "albums_release_date" ON "albums" USING btree ("release_date","id");--> statement-breakpoint
CREATE INDEX "albums_search_text" ON "albums" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "artists_updated_at" ON "artists" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "artists_name" ON "artists" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "artists_search_text" ON "artists" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "catalog_changes_changed_at" ON "catalog_changes" USING btree ("entity_type","changed_at");--> statement-breakpoint
CREATE INDEX "devices_user_id" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_session_token_hash" ON "devices" USING btree ("session_token_hash");--> statement-breakpoint
CREATE INDEX "favorites_target_id" ON "favorites" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "feedback_user_id" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_created_at" ON "feedback" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "festivals_venue_id" ON "festivals" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "sign_in_nonces_expires_at" ON "sign_in_nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "news_items_published_at" ON "news_items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "notifications_user_id" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_created_at" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_push_pending" ON "notifications" USING btree ("user_id","throttle_entity_id") WHERE "notifications"."is_push_pending";--> statement-breakpoint
CREATE INDEX "lineup_slots_performance_id" ON "lineup_slots" USING btree ("performance_id");--> statement-breakpoint
CREATE INDEX "lineup_slots_artist_id" ON "lineup_slots" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "performances_updated_at" ON "performances" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "performances_start_at" ON "performances" USING btree ("start_at","id");--> statement-breakpoint
CREATE INDEX "performances_venue_id" ON "performances" USING btree ("venue_id","start_at");--> statement-breakpoint
CREATE INDEX "performances_search_text" ON "performances" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "picks_lineup_slot_id" ON "picks" USING btree ("lineup_slot_id");--> statement-breakpoint
CREATE INDEX "pushes_device_id" ON "pushes" USING btree ("device_id","throttle_entity_id","created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "setlists_artist_id" ON "setlists" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "setlists_updated_at" ON "setlists" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "tickets_performance_id" ON "tickets" USING btree ("performance_id");--> statement-breakpoint
CREATE INDEX "venues_name" ON "venues" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "venues_search_text" ON "venues" USING gin ("search_text" gin_trgm_ops);