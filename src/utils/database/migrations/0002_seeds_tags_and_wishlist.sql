CREATE TABLE `seed_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`original_seed_batch_id` text NOT NULL,
	`name` text NOT NULL,
	`seed_parent_id` text,
	`pollen_parent_id` text,
	`seller` text,
	`field_number` text,
	`location` text,
	`notes` text,
	`harvest_date` text,
	`sowing_date` text,
	`seed_count` integer,
	`first_germination_date` text,
	`germinated_count` integer,
	`finished_date` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`seed_parent_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`pollen_parent_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `seed_batches_original_seed_batch_id_unique` ON `seed_batches` (`original_seed_batch_id`);--> statement-breakpoint
CREATE INDEX `seed_batches_by_seed_parent` ON `seed_batches` (`seed_parent_id`);--> statement-breakpoint
CREATE INDEX `seed_batches_by_pollen_parent` ON `seed_batches` (`pollen_parent_id`);--> statement-breakpoint
CREATE TABLE `wishlist_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`variety` text,
	`note` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `care_logs` ADD `pollen_plant_id` text REFERENCES plants(id) ON DELETE set null;--> statement-breakpoint
ALTER TABLE `care_logs` ADD `width_millimeters` real;--> statement-breakpoint
ALTER TABLE `care_logs` ADD `height_millimeters` real;--> statement-breakpoint
CREATE INDEX `care_logs_with_note` ON `care_logs` (`plant_id`,`type`,`date`,`note`) WHERE note is not null;--> statement-breakpoint
CREATE INDEX `care_logs_by_pollen_plant` ON `care_logs` (`pollen_plant_id`) WHERE pollen_plant_id is not null;--> statement-breakpoint
ALTER TABLE `photos` ADD `caption` text;--> statement-breakpoint
ALTER TABLE `photos` ADD `alignment` text;--> statement-breakpoint
ALTER TABLE `plants` ADD `sale_price_amount` integer;--> statement-breakpoint
ALTER TABLE `plants` ADD `sale_currency` text;--> statement-breakpoint
ALTER TABLE `plants` ADD `tags` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `plants` ADD `seed_batch_id` text REFERENCES seed_batches(id) ON DELETE set null;--> statement-breakpoint
CREATE INDEX `plants_by_seed_batch` ON `plants` (`seed_batch_id`) WHERE seed_batch_id is not null;