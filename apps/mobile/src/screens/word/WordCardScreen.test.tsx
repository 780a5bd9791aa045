import { screen, within } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { insertWord } from '../../../testing/factories';
import { getImageCanvas } from '../../../testing/image-export';
import { createTestDevice, pressButton, renderWithProviders } from '../../../testing/render';
import { LIGHT_COLORS } from '../../theme/colors';

const CARD_URI = 'file:///capture-1-1080x1350.png';

async function openWordCard(existingDevice?) {
  const device = existingDevice ?? (await createTestDevice());
  const word = await insertWord(device.library, { note: '私人笔记' });
  await renderWithProviders(device, 'WordCard', { wordId: word.id });
  return device.services;
}

function listCardTexts(pattern = /./) {
  return within(getImageCanvas()).getAllByText(pattern, { includeHiddenElements: true });
}

it('draws the part of speech, kana, kanji and meaning, and not the note', async () => {
  await openWordCard();

  expect(getImageCanvas()).toHaveTextContent('二类动词たべる食べる吃若叶单词本');
});

it.each([2, 2.625, 3])(
  'lays the card out on 1080 × 1350 screen pixels at density %d',
  async (density) => {
    const densitySpy = jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
    await openWordCard();
    densitySpy.mockRestore();

    expect(getImageCanvas()).toHaveStyle({ width: 1080 / density, height: 1350 / density });
  },
);

it('draws dark text on white in the dark theme', async () => {
  await openWordCard(await createTestDevice({ settings: { theme: 'dark' } }));

  expect(getImageCanvas()).toHaveStyle({ backgroundColor: LIGHT_COLORS.surface });
  expect(listCardTexts(/食べる/)[0]).toHaveStyle({ color: LIGHT_COLORS.foreground });
});

it('ignores the system text size on the card', async () => {
  await openWordCard();

  expect(listCardTexts().filter(({ props }) => props.allowFontScaling !== false)).toHaveLength(0);
});

it('previews the captured file', async () => {
  await openWordCard();

  expect(screen.getByLabelText('「食べる」的单词卡片')).toHaveProp('source', [{ uri: CARD_URI }]);
});

it('saves the card to the album', async () => {
  const { photoLibrary } = await openWordCard();

  await pressButton('保存到相册');

  expect(photoLibrary.savedUris).toEqual([CARD_URI]);
  expect(screen.getByText('已保存到相册')).toBeOnTheScreen();
});

it('disables saving while a save is in progress', async () => {
  const { photoLibrary } = await openWordCard();
  jest.spyOn(photoLibrary, 'saveImage').mockReturnValue(new Promise(() => {}));

  await pressButton('保存到相册');

  expect(screen.getByRole('button', { name: '保存到相册' })).toBeDisabled();
});

it('saves once a denied permission has been granted', async () => {
  const { photoLibrary } = await openWordCard(
    await createTestDevice({ scenarios: ['permissionDenied'] }),
  );
  await pressButton('保存到相册');

  photoLibrary.isPermissionGranted = true;
  await pressButton('保存到相册');

  expect(photoLibrary.savedUris).toEqual([CARD_URI]);
  expect(screen.queryByRole('button', { name: '去设置' })).toBeNull();
});

it('shares the card without the photo permission', async () => {
  const { sharing } = await openWordCard(
    await createTestDevice({ scenarios: ['permissionDenied'] }),
  );

  await pressButton('分享');

  expect(sharing.sharedFileUris).toEqual([CARD_URI]);
});

it.each([
  ['photoLibrary', 'saveImage', '保存到相册', /没能保存到相册/],
  ['sharing', 'shareFile', '分享', /没能打开分享/],
])('reports a failure of %s.%s', async (serviceName, methodName, buttonName, expectedMessage) => {
  const services = await openWordCard();
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('disk is full'));

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('after a failed capture', () => {
  beforeEach(async () => {
    const device = await createTestDevice();
    jest
      .spyOn(device.services.viewCapture, 'captureView')
      .mockRejectedValueOnce(new Error('disk is full'));
    await openWordCard(device);
  });

  it('disables saving', () => {
    expect(screen.getByRole('button', { name: '保存到相册' })).toBeDisabled();
  });

  it('captures again on retry', async () => {
    await pressButton('重试');

    expect(screen.getByRole('button', { name: '保存到相册' })).toBeEnabled();
  });
});

it('says that the word has been deleted', async () => {
  await renderWithProviders(await createTestDevice(), 'WordCard', { wordId: 'deleted' });

  expect(screen.getByText('这个单词已被删除')).toBeOnTheScreen();
});
