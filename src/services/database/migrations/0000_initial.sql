CREATE TABLE `clips` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`trip_id` text NOT NULL,
	`file_uri` text NOT NULL,
	`thumbnail_uri` text,
	`started_at` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`duration_s` real DEFAULT 0 NOT NULL,
	`size_bytes` integer DEFAULT 0 NOT NULL,
	`resolution` text NOT NULL,
	`camera` text NOT NULL,
	`fps_chosen` integer NOT NULL,
	`fps_min_used` integer NOT NULL,
	`locked` integer NOT NULL,
	`state` text NOT NULL,
	`recovery` text,
	`is_finalized` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clips_id` ON `clips` (`id`);--> statement-breakpoint
CREATE INDEX `clips_trip` ON `clips` (`trip_id`);--> statement-breakpoint
CREATE INDEX `clips_locked` ON `clips` (`locked`);--> statement-breakpoint
CREATE INDEX `clips_state_locked` ON `clips` (`state`,`locked`);--> statement-breakpoint
CREATE TABLE `telemetry_samples` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`clip_id` text NOT NULL,
	`t` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`speed_mps` real,
	`heading_deg` real,
	`accuracy_m` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `telemetry_samples_clip` ON `telemetry_samples` (`clip_id`);--> statement-breakpoint
CREATE TABLE `trip_events` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`trip_id` text NOT NULL,
	`kind` text NOT NULL,
	`occurred_at` text NOT NULL,
	`clip_id` text,
	`offset_s` real NOT NULL,
	`did_lock` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trip_events_trip` ON `trip_events` (`trip_id`);--> statement-breakpoint
CREATE TABLE `trip_gaps` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`started_at` text NOT NULL,
	`duration_s` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trip_gaps_trip` ON `trip_gaps` (`trip_id`);--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`route_id` text,
	`destination_name` text,
	`distance_m` real DEFAULT 0 NOT NULL,
	`top_speed_mps` real,
	`state` text NOT NULL,
	`stop_reason` text
);
--> statement-breakpoint
CREATE TABLE `route_contents` (
	`route_id` text PRIMARY KEY NOT NULL,
	`embedded_name` text NOT NULL,
	`skipped_point_count` integer NOT NULL,
	`elevation_profile` text NOT NULL,
	`display_points` blob NOT NULL,
	`points` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`geometry_kind` text NOT NULL,
	`point_count` integer NOT NULL,
	`distance_m` real NOT NULL,
	`climb_m` real,
	`descent_m` real,
	`bounds` text NOT NULL,
	`outline` text NOT NULL,
	`imported_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `routes_id_unique` ON `routes` (`id`);--> statement-breakpoint
CREATE TABLE `recent_searches` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`query` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recent_searches_id` ON `recent_searches` (`id`);