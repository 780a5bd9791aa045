import type { Translation } from '../translation';

export const wordDetail: Translation<'wordDetail'> = {};
