import type pg from "pg";

/** One user action, identified by the value that only it writes to `column`. */
export type Edit = {
  rowId: string;
  column: "id" | "title" | "reserve" | "upload_state";
  value: string;
};

/** Logs column changes with triggers, so that the count is independent of the server's code. */
export async function installWriteLog(pool: pg.Pool): Promise<void> {
  await pool.query(`
    create unlogged table write_log (row_id uuid, column_name text, value text);
    create index on write_log (row_id);
    create function log_write() returns trigger language plpgsql as $$
    begin
      insert into write_log
      select new.id, key, value from jsonb_each_text(to_jsonb(new))
      where key in ('id', 'title', 'reserve', 'upload_state')
        and value is distinct from to_jsonb(old) ->> key;
      return null;
    end $$;
    create trigger log_write after insert or update on lots
      for each row execute function log_write();
    create trigger log_write after insert or update on photos
      for each row execute function log_write();`);
}

export async function countWrites(
  pool: pg.Pool,
  { rowId, column, value }: Edit,
): Promise<number> {
  const { rows } = await pool.query(
    "select from write_log where row_id = $1 and column_name = $2 and value = $3",
    [rowId, column, value],
  );
  return rows.length;
}
