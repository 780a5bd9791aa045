import { fileURLToPath } from 'node:url';

export const DATA_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const ASSET_DIRECTORY = fileURLToPath(
  new URL('../../apps/mobile/assets/textbooks', import.meta.url),
);
