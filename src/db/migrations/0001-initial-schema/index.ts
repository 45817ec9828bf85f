import { LOG_SCHEMA } from './log';
import { LOGBOOK_SCHEMA } from './logbook';
import { PERSONAL_SCHEMA } from './personal';
import { REPORTS_SCHEMA } from './reports';
import { SEARCH_SCHEMA } from './search';

export const INITIAL_SCHEMA = [
  LOGBOOK_SCHEMA,
  PERSONAL_SCHEMA,
  SEARCH_SCHEMA,
  REPORTS_SCHEMA,
  LOG_SCHEMA,
].join('');
