import type { Translation } from '../translation';

export const statistics: Translation<'statistics'> = {};
