CREATE TABLE `expense_categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`is_production_cost` integer NOT NULL,
	`is_default` integer NOT NULL,
	`archived` integer NOT NULL,
	`sort_order` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length("expense_categories"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `expense_categories_name_key_unique` ON `expense_categories` (`name_key`);--> statement-breakpoint
CREATE TABLE `expense_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`category_id` text NOT NULL,
	`amount` integer NOT NULL,
	`is_production_cost` integer NOT NULL,
	`description` text,
	FOREIGN KEY (`category_id`) REFERENCES `expense_categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "date_format" CHECK("expense_entries"."date" is date("expense_entries"."date", '+0 days')),
	CONSTRAINT "note_length" CHECK(length("expense_entries"."note") between 1 and 200),
	CONSTRAINT "amount_range" CHECK(typeof("expense_entries"."amount") = 'integer' and "expense_entries"."amount" between 0 and 1000000000),
	CONSTRAINT "description_length" CHECK(length("expense_entries"."description") between 1 and 40)
);
--> statement-breakpoint
CREATE INDEX `expense_entries_by_date` ON `expense_entries` (`date`,`created_at`,`id`,`amount`,`is_production_cost`,`category_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `expense_entries_by_category` ON `expense_entries` (`category_id`);--> statement-breakpoint
CREATE TABLE `production_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`quantity` integer NOT NULL,
	`variant` text,
	CONSTRAINT "date_format" CHECK("production_entries"."date" is date("production_entries"."date", '+0 days')),
	CONSTRAINT "note_length" CHECK(length("production_entries"."note") between 1 and 200),
	CONSTRAINT "quantity_range" CHECK(typeof("production_entries"."quantity") = 'integer' and "production_entries"."quantity" between 1 and 100000),
	CONSTRAINT "variant_length" CHECK(length("production_entries"."variant") between 1 and 40)
);
--> statement-breakpoint
CREATE INDEX `production_entries_by_date` ON `production_entries` (`date`,`created_at`,`id`,`quantity`,`search_text`);--> statement-breakpoint
CREATE TABLE `sale_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`note` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`quantity` integer NOT NULL,
	`price_mode` text NOT NULL,
	`unit_price` integer NOT NULL,
	`total` integer NOT NULL,
	`channel` text,
	CONSTRAINT "date_format" CHECK("sale_entries"."date" is date("sale_entries"."date", '+0 days')),
	CONSTRAINT "note_length" CHECK(length("sale_entries"."note") between 1 and 200),
	CONSTRAINT "quantity_range" CHECK(typeof("sale_entries"."quantity") = 'integer' and "sale_entries"."quantity" between 1 and 100000),
	CONSTRAINT "unit_price_range" CHECK(typeof("sale_entries"."unit_price") = 'integer' and "sale_entries"."unit_price" between 0 and 1000000000),
	CONSTRAINT "total_range" CHECK(typeof("sale_entries"."total") = 'integer' and "sale_entries"."total" between 0 and 100000000000000),
	CONSTRAINT "channel_length" CHECK(length("sale_entries"."channel") between 1 and 40),
	CONSTRAINT "price_mode_value" CHECK("sale_entries"."price_mode" in ('unit', 'total')),
	CONSTRAINT "total_matches_price" CHECK("sale_entries"."price_mode" = 'total' or "sale_entries"."total" = "sale_entries"."quantity" * "sale_entries"."unit_price")
);
--> statement-breakpoint
CREATE INDEX `sale_entries_by_date` ON `sale_entries` (`date`,`created_at`,`id`,`quantity`,`total`,`price_mode`,`unit_price`,`channel`,`search_text`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`schema_version` integer NOT NULL,
	`theme` text NOT NULL,
	`text_scale` text NOT NULL,
	`currency_symbol` text NOT NULL,
	`decimals` integer NOT NULL,
	`week_start` text NOT NULL,
	`language` text NOT NULL,
	`last_exported_at` integer,
	`oldest_unexported_change_at` integer,
	CONSTRAINT "single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "decimals_value" CHECK("settings"."decimals" in (0, 2))
);
