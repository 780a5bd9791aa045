export const MAX_BACKUP_COUNT = 10;
/** The size of a backup document before compression. */
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;
export const MAX_APP_VERSION_LENGTH = 50;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const RESEND_INTERVAL_SECONDS = 60;

export const MAX_QUERY_LENGTH = 100;
export const MAX_SEARCH_HIT_COUNT = 30;
export const MAX_EXAMPLE_COUNT = 5;
