/** Returns SQL that formats the timestamptz `column` exactly as `Date.prototype.toISOString` does. */
export function selectIsoTime(column: string): string {
  return `to_char(${column} AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns SQL for a JSON array of the rows of `query`, in its order. */
export function selectJsonArray(query: string): string {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;
}

/** Returns SQL for the single row of `query` as a JSON object, or null if it has none. */
export function selectJsonObject(query: string): string {
  return `(SELECT to_json(item) FROM (${query}) item)`;
}
