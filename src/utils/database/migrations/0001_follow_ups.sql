CREATE TABLE `follow_ups` (
	`id` text PRIMARY KEY NOT NULL,
	`plant_id` text NOT NULL,
	`type` text NOT NULL,
	`due_date` text NOT NULL,
	`note` text,
	`repeat_day_count` integer,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `follow_ups_by_plant` ON `follow_ups` (`plant_id`,`type`);--> statement-breakpoint
ALTER TABLE `plants` ADD `previous_location` text;