CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
--> statement-breakpoint
-- Folds case, accents, apostrophes and white space. It is IMMUTABLE so that generated columns can call it.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
  lower(public.unaccent('public.unaccent', normalize(translate(input, '''‘’ʼ`´', ''), NFKD))),
  '\s+', ' ', 'g'
));
--> statement-breakpoint
-- Returns one line per track, so that a query cannot match across two titles.
CREATE FUNCTION normalize_track_titles(tracks jsonb) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT coalesce(string_agg(E'\n' || public.normalize_search_text(track ->> 'title'), ''), '')
  FROM jsonb_array_elements(tracks) AS track
);
--> statement-breakpoint
CREATE FUNCTION escape_like_pattern(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(input, '([\\%_])', '\\\1', 'g');
