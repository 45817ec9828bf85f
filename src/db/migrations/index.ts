import { INITIAL_SCHEMA } from './0001-initial-schema';

/** Append only. The schema version of a database is the number of migrations applied to it. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
