CREATE TABLE `care_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`plant_id` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `care_logs_by_plant` ON `care_logs` (`plant_id`,`type`,`date`);--> statement-breakpoint
CREATE INDEX `care_logs_by_date` ON `care_logs` (`date`,`type`);--> statement-breakpoint
CREATE TABLE `entitlements` (
	`product_id` text PRIMARY KEY NOT NULL,
	`pro_unlocked` integer NOT NULL,
	`last_verified_at` text
);
--> statement-breakpoint
CREATE TABLE `pending_file_deletions` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`plant_id` text NOT NULL,
	`file_name` text NOT NULL,
	`taken_at` text NOT NULL,
	`added_at` text NOT NULL,
	`byte_size` integer NOT NULL,
	`crc32` integer NOT NULL,
	`md5` text NOT NULL,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_plant` ON `photos` (`plant_id`,`taken_at`,`added_at`);--> statement-breakpoint
CREATE TABLE `plants` (
	`id` text PRIMARY KEY NOT NULL,
	`original_plant_id` text NOT NULL,
	`name` text NOT NULL,
	`variety` text,
	`source` text,
	`price_amount` integer,
	`currency` text NOT NULL,
	`purchase_date` text,
	`location` text,
	`status` text NOT NULL,
	`notes` text,
	`cover_photo_id` text,
	`interval_spring` integer,
	`interval_summer` integer,
	`interval_autumn` integer,
	`interval_winter` integer,
	`next_watering_date` text,
	`next_watering_source` text NOT NULL,
	`reminder_enabled` integer NOT NULL,
	`accession_number` text,
	`field_number` text,
	`locality` text,
	`seller` text,
	`parent_plant_id` text,
	`status_changed_date` text,
	`status_reason` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`cover_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`parent_plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plants_original_plant_id_unique` ON `plants` (`original_plant_id`);--> statement-breakpoint
CREATE INDEX `plants_by_cover_photo` ON `plants` (`cover_photo_id`);--> statement-breakpoint
CREATE INDEX `plants_by_parent` ON `plants` (`parent_plant_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
