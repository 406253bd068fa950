-- A driver or vehicle holds no two manifests with overlapping spans. DEFERRABLE moves the check to
-- the end of each statement, so that one statement can shift several manifests past each other.
ALTER TABLE "manifests" ADD CONSTRAINT "manifests_driver_overlap"
  EXCLUDE USING gist ("driver_id" WITH =, tstzrange("span_start", "span_end") WITH &&)
  WHERE ("status" IN ('scheduled', 'in_progress', 'completed'))
  DEFERRABLE INITIALLY IMMEDIATE;--> statement-breakpoint
ALTER TABLE "manifests" ADD CONSTRAINT "manifests_vehicle_overlap"
  EXCLUDE USING gist ("vehicle_id" WITH =, tstzrange("span_start", "span_end") WITH &&)
  WHERE ("status" IN ('scheduled', 'in_progress', 'completed'))
  DEFERRABLE INITIALLY IMMEDIATE;
