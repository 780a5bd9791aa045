import type { Translation } from '../translation';

export const textbook: Translation<'textbook'> = {};
