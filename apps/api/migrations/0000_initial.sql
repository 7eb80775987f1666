CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"display_name" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"tier" text DEFAULT 'free' NOT NULL,
	"tier_expires_at" timestamp(3) with time zone,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "material_parts" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"material_id" uuid NOT NULL,
	"part_index" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"format" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_sec" double precision,
	CONSTRAINT "material_parts_materialId_partIndex_unique" UNIQUE("material_id","part_index")
);
--> statement-breakpoint
CREATE TABLE "material_segments" (
	"material_id" uuid NOT NULL,
	"part_index" integer NOT NULL,
	"segment_index" integer NOT NULL,
	"source" jsonb,
	"is_pending" boolean NOT NULL,
	"blocks" jsonb NOT NULL,
	CONSTRAINT "material_segments_material_id_segment_index_pk" PRIMARY KEY("material_id","segment_index")
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"part_count" integer DEFAULT 1 NOT NULL,
	"duration_sec" integer,
	"status" text NOT NULL,
	"stage" text,
	"progress" double precision,
	"error" text,
	"deadline_count" integer,
	"reviewed_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "class_terms" (
	"class_id" uuid NOT NULL,
	"term" text NOT NULL,
	"passage_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"passage_index" integer NOT NULL,
	"heading" text,
	"location" jsonb,
	"text" text NOT NULL,
	"blocks" jsonb NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"term_id" uuid NOT NULL,
	"name" text NOT NULL,
	"code" text,
	"color" text NOT NULL,
	"meetings" jsonb NOT NULL,
	"target_grade_pct" double precision,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"due_at" timestamp(3) with time zone,
	"weight_pct" double precision,
	"est_hours" double precision NOT NULL,
	"status" text NOT NULL,
	"reminder_offsets_min" integer[],
	"source" text NOT NULL,
	"source_title" text,
	"calendar_uid" text,
	"score_earned" double precision,
	"score_possible" double precision,
	"material_ids" uuid[]
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"available_minutes" integer[] NOT NULL,
	"preferred_start_time" text NOT NULL,
	"reminder_offsets_min" integer[],
	"exam_reminder_offsets_min" integer[]
);
--> statement-breakpoint
CREATE TABLE "study_blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"item_id" uuid,
	"start" timestamp(3) with time zone NOT NULL,
	"end" timestamp(3) with time zone NOT NULL,
	"topic_ids" uuid[] NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"topic_id" uuid,
	"question_id" uuid,
	"card_id" uuid,
	"correct" boolean NOT NULL,
	"grade" text,
	"answered_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"study_set_id" uuid NOT NULL,
	"topic_id" uuid,
	"sort_index" integer NOT NULL,
	"citation" jsonb,
	"front" text NOT NULL,
	"back" text NOT NULL,
	"ease" double precision DEFAULT 2.5 NOT NULL,
	"interval_days" integer DEFAULT 1 NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"first_reviewed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"study_set_id" uuid NOT NULL,
	"topic_id" uuid,
	"sort_index" integer NOT NULL,
	"citation" jsonb,
	"kind" text NOT NULL,
	"prompt" text NOT NULL,
	"choices" jsonb,
	"answer" text NOT NULL,
	"explanation" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "study_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"study_set_id" uuid,
	"started_at" timestamp(3) with time zone NOT NULL,
	"duration_sec" integer NOT NULL,
	"score_pct" double precision
);
--> statement-breakpoint
CREATE TABLE "study_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"type" text DEFAULT 'flashcards' NOT NULL,
	"title" text NOT NULL,
	"source_material_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'ready' NOT NULL,
	"error" text,
	"content" jsonb,
	"size" integer,
	"topic_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "syllabus_items" (
	"material_id" uuid NOT NULL,
	"item_index" integer NOT NULL,
	"passage_id" uuid NOT NULL,
	"item" jsonb NOT NULL,
	CONSTRAINT "syllabus_items_material_id_item_index_pk" PRIMARY KEY("material_id","item_index")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"thread_id" uuid NOT NULL,
	"role" text NOT NULL,
	"reply_to_id" uuid,
	"text" text NOT NULL,
	"is_covered" boolean,
	"citations" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"class_id" uuid,
	"title" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tutor_usage" (
	"user_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"date" date NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "tutor_usage_user_id_message_id_pk" PRIMARY KEY("user_id","message_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_parts" ADD CONSTRAINT "material_parts_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_segments" ADD CONSTRAINT "material_segments_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_terms" ADD CONSTRAINT "class_terms_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passages" ADD CONSTRAINT "passages_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_blocks" ADD CONSTRAINT "study_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_blocks" ADD CONSTRAINT "study_blocks_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_study_set_id_study_sets_id_fk" FOREIGN KEY ("study_set_id") REFERENCES "public"."study_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_study_set_id_study_sets_id_fk" FOREIGN KEY ("study_set_id") REFERENCES "public"."study_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_sessions" ADD CONSTRAINT "study_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_sessions" ADD CONSTRAINT "study_sessions_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_sets" ADD CONSTRAINT "study_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_sets" ADD CONSTRAINT "study_sets_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "syllabus_items" ADD CONSTRAINT "syllabus_items_passage_id_passages_id_fk" FOREIGN KEY ("passage_id") REFERENCES "public"."passages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_usage" ADD CONSTRAINT "tutor_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "material_parts_user_id_index" ON "material_parts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "materials_user_id_version_index" ON "materials" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "materials_class_id_index" ON "materials" USING btree ("class_id");--> statement-breakpoint
CREATE UNIQUE INDEX "class_terms_class_id_term_index" ON "class_terms" USING btree ("class_id","term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "passages_material_id_passage_index_index" ON "passages" USING btree ("material_id","passage_index");--> statement-breakpoint
CREATE INDEX "passages_search_vector_index" ON "passages" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "classes_user_id_version_index" ON "classes" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "classes_term_id_index" ON "classes" USING btree ("term_id");--> statement-breakpoint
CREATE INDEX "items_user_id_version_index" ON "items" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "items_class_id_index" ON "items" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "preferences_user_id_version_index" ON "preferences" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "study_blocks_user_id_version_index" ON "study_blocks" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "study_blocks_class_id_index" ON "study_blocks" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "terms_user_id_version_index" ON "terms" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "attempts_user_id_version_index" ON "attempts" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "attempts_class_id_index" ON "attempts" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "cards_user_id_version_index" ON "cards" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "cards_class_id_index" ON "cards" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "cards_study_set_id_index" ON "cards" USING btree ("study_set_id");--> statement-breakpoint
CREATE INDEX "questions_user_id_version_index" ON "questions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "questions_class_id_index" ON "questions" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "questions_study_set_id_index" ON "questions" USING btree ("study_set_id");--> statement-breakpoint
CREATE INDEX "study_sessions_user_id_version_index" ON "study_sessions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "study_sessions_class_id_index" ON "study_sessions" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "study_sets_user_id_version_index" ON "study_sets" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "study_sets_class_id_index" ON "study_sets" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "topics_user_id_version_index" ON "topics" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "topics_class_id_index" ON "topics" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "syllabus_items_passage_id_index" ON "syllabus_items" USING btree ("passage_id");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_version_index" ON "chat_messages" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "chat_messages_thread_id_created_at_index" ON "chat_messages" USING btree ("thread_id","created_at");--> statement-breakpoint
CREATE INDEX "chat_messages_reply_to_id_index" ON "chat_messages" USING btree ("reply_to_id");--> statement-breakpoint
CREATE INDEX "chat_threads_user_id_version_index" ON "chat_threads" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "chat_threads_class_id_index" ON "chat_threads" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "tutor_usage_user_id_date_index" ON "tutor_usage" USING btree ("user_id","date");