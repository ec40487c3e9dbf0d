/** Ends every other connection to the test's own database. The role condition excludes autovacuum. */
export const DROP_CONNECTIONS_SQL = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;
