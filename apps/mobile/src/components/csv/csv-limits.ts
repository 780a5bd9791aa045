import { MAX_COLUMN_COUNT, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../models/csv/csv-file';

/** The interpolation values of the messages that name a limit. */
export const CSV_LIMITS = {
  megabytes: MAX_FILE_MEGABYTES,
  rowCount: MAX_ROW_COUNT,
  columnCount: MAX_COLUMN_COUNT,
};
