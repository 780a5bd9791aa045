import type { Translation } from '../translation';

export const watch: Translation<'watch'> = {};
