import type { Translation } from '../translation';

export const dictionary: Translation<'dictionary'> = {};
