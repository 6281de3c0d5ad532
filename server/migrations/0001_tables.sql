CREATE TYPE "public"."release_type" AS ENUM('album', 'ep', 'single');--> statement-breakpoint
CREATE TYPE "public"."entity_type" AS ENUM('artist', 'venue', 'album', 'performance', 'festival', 'setlist', 'news');--> statement-breakpoint
CREATE TYPE "public"."favorite_target_type" AS ENUM('artist', 'performance', 'venue', 'album');--> statement-breakpoint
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
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"target_type" "favorite_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "favorites_user_id_target_type_target_id_pk" PRIMARY KEY("user_id","target_type","target_id")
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
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY NOT NULL,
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
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festivals" ADD CONSTRAINT "festivals_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineup_slots" ADD CONSTRAINT "lineup_slots_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineup_slots" ADD CONSTRAINT "lineup_slots_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performances" ADD CONSTRAINT "performances_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performances" ADD CONSTRAINT "performances_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "picks" ADD CONSTRAINT "picks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "picks" ADD CONSTRAINT "picks_lineup_slot_id_lineup_slots_id_fk" FOREIGN KEY ("lineup_slot_id") REFERENCES "public"."lineup_slots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlists" ADD CONSTRAINT "setlists_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setlists" ADD CONSTRAINT "setlists_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_performance_id_performance_snapshots_performance_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performance_snapshots"("performance_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "additional_album_artists_artist_id" ON "additional_album_artists" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "albums_artist_id" ON "albums" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "albums_release_date" ON "albums" USING btree ("release_date","id");--> statement-breakpoint
CREATE INDEX "albums_search_text" ON "albums" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "artists_name" ON "artists" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "artists_search_text" ON "artists" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "favorites_target_id" ON "favorites" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "festivals_venue_id" ON "festivals" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "news_items_published_at" ON "news_items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "lineup_slots_performance_id" ON "lineup_slots" USING btree ("performance_id");--> statement-breakpoint
CREATE INDEX "lineup_slots_artist_id" ON "lineup_slots" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "performances_start_at" ON "performances" USING btree ("start_at","id");--> statement-breakpoint
CREATE INDEX "performances_venue_id" ON "performances" USING btree ("venue_id","start_at");--> statement-breakpoint
CREATE INDEX "performances_search_text" ON "performances" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "picks_lineup_slot_id" ON "picks" USING btree ("lineup_slot_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "setlists_artist_id" ON "setlists" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "setlists_updated_at" ON "setlists" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "tickets_performance_id" ON "tickets" USING btree ("performance_id");--> statement-breakpoint
CREATE INDEX "venues_name" ON "venues" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "venues_search_text" ON "venues" USING gin ("search_text" gin_trgm_ops);