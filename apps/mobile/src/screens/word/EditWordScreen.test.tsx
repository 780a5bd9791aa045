import { screen } from '@testing-library/react-native';

import {
  createTestDevice,
  pressButton,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { listRowLabels } from '../../../testing/word-list';
import { seedWordbooks } from '../../../testing/wordbooks';

async function openEditWord() {
  const device = await createTestDevice();
  const { wordIds } = await seedWordbooks(device.library);
  await renderWithProviders(device, 'EditWord', { wordId: wordIds[0] });
}

it('saves an edit without reporting the word as its own duplicate', async () => {
  await openEditWord();

  await typeText('释义', '吃饭');
  await pressButton('保存');

  expect(listRowLabels()[0]).toBe('食べる，たべる，吃饭，3 星，旅行');
});

it('asks before an edit turns the word into a duplicate of another', async () => {
  await openEditWord();

  await typeText('假名', 'しずか');
  await typeText('汉字', '静か');
  await pressButton('保存');

  expect(screen.getByRole('button', { name: '仍然保存' })).toBeOnTheScreen();
});
