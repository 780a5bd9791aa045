import type { Translation } from '../translation';

export const wordImport: Translation<'wordImport'> = {};
