import { LOGBOOK_SCHEMA } from './logbook';
import { PERSONAL_SCHEMA } from './personal';

export const INITIAL_SCHEMA = [LOGBOOK_SCHEMA, PERSONAL_SCHEMA].join('');
