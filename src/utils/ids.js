// Time-ordered ids keep new rows together in SQLite's indexes.
export {v7 as newId} from 'uuid';
