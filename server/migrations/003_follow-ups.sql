ALTER TABLE health_records
  ADD follow_up_done_at timestamptz(3),
  ADD follow_up_notice_days smallint,
  ADD recheck_of_id uuid,
  ADD FOREIGN KEY (owner_id, recheck_of_id) REFERENCES health_records;

CREATE INDEX ON health_records (owner_id, recheck_of_id) WHERE recheck_of_id IS NOT NULL;
CREATE INDEX ON health_records (owner_id, follow_up_date, id)
  WHERE follow_up_date IS NOT NULL AND follow_up_done_at IS NULL;
