import type { Translation } from '../translation';

export const csv: Translation<'csv'> = {};
