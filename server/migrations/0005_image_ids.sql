ALTER TABLE "images" ALTER COLUMN "id" SET DATA TYPE text;--> statement-breakpoint
CREATE INDEX "albums_updated_at" ON "albums" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "artists_updated_at" ON "artists" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "performances_updated_at" ON "performances" USING btree ("updated_at","id");