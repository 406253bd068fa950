DROP INDEX "manifests_org_id_date_index";--> statement-breakpoint
CREATE INDEX "manifests_list_index" ON "manifests" USING btree ("org_id","date",coalesce(first_stop_at, 'infinity'),"id");--> statement-breakpoint
CREATE INDEX "manifests_span_index" ON "manifests" USING gist ("org_id",tstzrange(span_start, span_end)) WHERE status in ('scheduled', 'in_progress', 'completed');