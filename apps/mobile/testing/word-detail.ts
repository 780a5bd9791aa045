import { insertWord } from './factories';
import { createTestDevice, renderWithProviders } from './render';

/** Stores 食べる, with any column replaced by `overrides`, and opens its Word Detail. */
export async function openWordDetail(overrides = {}, existingDevice = undefined) {
  const device = existingDevice ?? (await createTestDevice());
  const { id: wordId } = await insertWord(device.library, overrides);
  await renderWithProviders(device, 'WordDetail', { wordId });
  return device;
}
