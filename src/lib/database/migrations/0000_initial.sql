CREATE TABLE `cameras` (
	`id` text PRIMARY KEY NOT NULL,
	`panelId` text,
	`name` text NOT NULL,
	`streamUrl` text NOT NULL,
	`snapshotUrl` text,
	`requiresLogin` integer DEFAULT false NOT NULL,
	`lastSnapshotUri` text,
	`lastSnapshotAt` integer,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `commands` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`panelId` text NOT NULL,
	`action` text NOT NULL,
	`target` text NOT NULL,
	`subjects` text DEFAULT '[]' NOT NULL,
	`oneKeyMode` text,
	`text` text NOT NULL,
	`state` text NOT NULL,
	`failureReason` text,
	`isDismissed` integer DEFAULT false NOT NULL,
	`createdAt` integer NOT NULL,
	`sentAt` integer,
	`confirmedAt` integer,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `commands_id_unique` ON `commands` (`id`);--> statement-breakpoint
CREATE INDEX `commands_by_state` ON `commands` (`state`,`panelId`);--> statement-breakpoint
CREATE INDEX `commands_by_target` ON `commands` (`panelId`,`target`);--> statement-breakpoint
CREATE INDEX `commands_by_time` ON `commands` (`panelId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `events` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`panelId` text NOT NULL,
	`type` text NOT NULL,
	`source` text NOT NULL,
	`zoneCode` text,
	`sensorName` text,
	`rfidSlot` integer,
	`rawText` text NOT NULL,
	`armState` text,
	`outputs` text DEFAULT '{}' NOT NULL,
	`doorState` text,
	`recoveredFault` text,
	`isRejection` integer DEFAULT false NOT NULL,
	`commandId` text,
	`at` integer NOT NULL,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `events_id_unique` ON `events` (`id`);--> statement-breakpoint
CREATE INDEX `events_by_time` ON `events` (`panelId`,`at`);--> statement-breakpoint
CREATE INDEX `events_by_type` ON `events` (`panelId`,`type`,`at`);--> statement-breakpoint
CREATE INDEX `events_by_zone` ON `events` (`panelId`,`zoneCode`,`at`);--> statement-breakpoint
CREATE INDEX `events_by_type_and_zone` ON `events` (`panelId`,`type`,`zoneCode`,`at`);--> statement-breakpoint
CREATE INDEX `events_by_recovery` ON `events` (`panelId`,`recoveredFault`,`zoneCode`,`at`) WHERE "events"."recoveredFault" IS NOT NULL;--> statement-breakpoint
CREATE TABLE `panels` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`simNumber` text NOT NULL,
	`simChangedAt` integer,
	`simTopUpAt` integer,
	`userSlot` integer NOT NULL,
	`profileId` text NOT NULL,
	`isProfileNoticeDismissed` integer DEFAULT false NOT NULL,
	`oneKeyMode` text DEFAULT 'remoteArm' NOT NULL,
	`controlOnly` integer DEFAULT false NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`keyholderName` text DEFAULT '' NOT NULL,
	`keyholderNumber` text DEFAULT '' NOT NULL,
	`armState` text DEFAULT 'unknown' NOT NULL,
	`armStateAt` integer,
	`armStateEventId` text,
	`relay1` integer,
	`relay1At` integer,
	`relay1EventId` text,
	`relay2` integer,
	`relay2At` integer,
	`relay2EventId` text,
	`rfidSwitch` integer,
	`rfidSwitchAt` integer,
	`rfidSwitchEventId` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`activePanelId` text,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`isAppLockEnabled` integer NOT NULL,
	FOREIGN KEY (`activePanelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`baseProfileId` text NOT NULL,
	`templates` text NOT NULL,
	`attributeCodes` text NOT NULL,
	`taughtPhrases` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `alertNumbers` (
	`id` text PRIMARY KEY NOT NULL,
	`panelId` text NOT NULL,
	`kind` text NOT NULL,
	`position` integer NOT NULL,
	`number` text NOT NULL,
	`syncStatus` text DEFAULT 'unsent' NOT NULL,
	`syncAttempt` text,
	`mayBeOnPanel` integer DEFAULT false NOT NULL,
	`isDeleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `alertNumbers_panelId_kind_position_unique` ON `alertNumbers` (`panelId`,`kind`,`position`);--> statement-breakpoint
CREATE TABLE `contactIdConfigs` (
	`panelId` text PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`centreNumber` text NOT NULL,
	`account` text NOT NULL,
	`cycleHours` integer NOT NULL,
	`syncStatus` text DEFAULT 'unsent' NOT NULL,
	`syncAttempt` text,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rfidCards` (
	`id` text PRIMARY KEY NOT NULL,
	`panelId` text NOT NULL,
	`slot` integer NOT NULL,
	`label` text NOT NULL,
	`zoneIndex` integer NOT NULL,
	`notify` integer NOT NULL,
	`syncStatus` text DEFAULT 'unsent' NOT NULL,
	`syncAttempt` text,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rfidCards_panelId_slot_unique` ON `rfidCards` (`panelId`,`slot`);--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`panelId` text NOT NULL,
	`position` integer NOT NULL,
	`days` integer NOT NULL,
	`armTime` text NOT NULL,
	`disarmTime` text NOT NULL,
	`mode` text NOT NULL,
	`enabled` integer NOT NULL,
	`previousTimes` text DEFAULT '[]' NOT NULL,
	`syncStatus` text DEFAULT 'unsent' NOT NULL,
	`syncAttempt` text,
	`mayBeOnPanel` integer DEFAULT false NOT NULL,
	`isDeleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `schedules_panelId_position_unique` ON `schedules` (`panelId`,`position`);--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text PRIMARY KEY NOT NULL,
	`panelId` text NOT NULL,
	`code` text NOT NULL,
	`wired` integer NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`attribute` text DEFAULT 'normal' NOT NULL,
	`sensorType` text DEFAULT 'other' NOT NULL,
	`bypass` integer DEFAULT false NOT NULL,
	`delayAlarm` integer DEFAULT false NOT NULL,
	`siren` integer DEFAULT true NOT NULL,
	`doorState` text DEFAULT 'unknown' NOT NULL,
	`doorStateAt` integer,
	`doorStateEventId` text,
	`lastSeenAt` integer,
	`syncStatus` text DEFAULT 'unsent' NOT NULL,
	`syncAttempt` text,
	FOREIGN KEY (`panelId`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `zones_panelId_code_unique` ON `zones` (`panelId`,`code`);