CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('new_show', 'time_changed', 'cancelled', 'status_changed', 'lineup_changed', 'release', 'news');--> statement-breakpoint
CREATE TYPE "public"."notification_subject_type" AS ENUM('performance', 'festival', 'album', 'news');--> statement-breakpoint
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
ALTER TABLE "picks" DROP CONSTRAINT "picks_lineup_slot_id_lineup_slots_id_fk";
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_session_token_hash" ON "devices" USING btree ("session_token_hash");--> statement-breakpoint
CREATE INDEX "notifications_user_id" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_created_at" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_push_pending" ON "notifications" USING btree ("user_id","throttle_entity_id") WHERE "notifications"."is_push_pending";--> statement-breakpoint
CREATE INDEX "pushes_device_id" ON "pushes" USING btree ("device_id","throttle_entity_id","created_at");