CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hazards` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` integer,
	`is_stale` integer DEFAULT false NOT NULL,
	`is_reported_here` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `hazards_is_stale` ON `hazards` (`is_stale`);--> statement-breakpoint
CREATE TABLE `list_items` (
	`id` text PRIMARY KEY NOT NULL,
	`reference_number` integer,
	`status` text NOT NULL,
	`risk` text NOT NULL,
	`category` text NOT NULL,
	`plant_id` text NOT NULL,
	`zone_id` text NOT NULL,
	`reporter_id` text,
	`assignee_id` text,
	`escalation_level` integer NOT NULL,
	`admin_may_validate` integer NOT NULL,
	`reported_at` integer NOT NULL,
	`next_due_at` integer NOT NULL,
	`finished_at` integer,
	`search_text` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `list_items_reported_at` ON `list_items` (`reported_at`);--> statement-breakpoint
CREATE INDEX `list_items_reporter` ON `list_items` (`reporter_id`,`reported_at`);--> statement-breakpoint
CREATE INDEX `list_items_status` ON `list_items` (`status`,`next_due_at`);--> statement-breakpoint
CREATE TABLE `open_summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`zone_id` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `open_summaries_zone` ON `open_summaries` (`zone_id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`hazard_id` text NOT NULL,
	`version` integer NOT NULL,
	`occurred_at` text NOT NULL,
	`change` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`error` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_hazard` ON `outbox` (`hazard_id`);--> statement-breakpoint
CREATE TABLE `photo_files` (
	`path` text PRIMARY KEY NOT NULL,
	`photo_id` text NOT NULL,
	`size` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo_uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`hazard_id` text NOT NULL,
	`change_id` text NOT NULL,
	`kind` text NOT NULL,
	`state` text DEFAULT 'waiting' NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_metadata` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
