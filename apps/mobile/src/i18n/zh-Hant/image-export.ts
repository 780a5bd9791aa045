import type { Translation } from '../translation';

export const imageExport: Translation<'imageExport'> = {};
