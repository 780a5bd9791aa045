import { fireEvent, screen } from '@testing-library/react-native';

import { insertWord } from '../../../testing/factories';
import {
  createTestDevice,
  flushUpdates,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { listHeadwords, listRowLabels } from '../../../testing/word-list';
import { findDuplicateWord } from '../../services/word/words';
import { createWordbook } from '../../services/wordbook/wordbooks';

const SEARCH_LABEL = '输入日语、中文或罗马字';

async function openScreen(routeName, deviceOptions = {}) {
  const device = await createTestDevice(deviceOptions);
  await createWordbook(device.library, { name: '旅行' });
  await renderWithProviders(device, routeName);
  return device;
}

async function selectHit(query, headword) {
  await typeText(SEARCH_LABEL, query);
  await pressButton(new RegExp(`^${headword}，`));
}

describe('opened from Add Word', () => {
  it('prefills the form and keeps its stars and wordbooks', async () => {
    await openScreen('AddWord');
    fireEvent.press(screen.getByTestId('star-5'));
    await pressControl('checkbox', '旅行');

    await pressButton('在线查词，自动填写');
    await selectHit('たべ', '食べる');
    await pressButton('保存');

    expect(listRowLabels()).toEqual(['食べる，たべる，吃，5 星，旅行']);
  });

  it('clears the typed kanji when the hit has none', async () => {
    await openScreen('AddWord');
    await typeText('汉字', '便利店');

    await pressButton('在线查词，自动填写');
    await pressButton(/^コンビニ，/);

    expect(screen.getByLabelText('汉字')).toHaveDisplayValue('');
  });

  it('does not copy a meaning without hits into the kanji field', async () => {
    await openScreen('AddWord');
    await typeText('释义', '躺平');

    await pressButton('在线查词，自动填写');
    await pressButton('手动添加');

    expect(screen.getByLabelText('汉字')).toHaveDisplayValue('');
  });
});

describe('opened from a list', () => {
  it('stores the part of speech and the dictionary entry of a hit', async () => {
    const { library } = await openScreen('OnlineSearch');

    await selectHit('たべ', '食べる');
    await pressButton('保存');

    expect(await findDuplicateWord(library, { kana: 'たべる', kanji: '食べる' })).toMatchObject({
      pos: 'verb2',
      source: 'search',
      sourceRef: 'たべる|食べる',
    });
  });

  it('returns to the results after saving, with only that hit marked', async () => {
    await openScreen('OnlineSearch');

    await selectHit('たべ', '食べ物');
    await pressButton('保存');

    expect(screen.getByRole('button', { name: /^已添加/ })).toHaveAccessibleName(/食べ物/);
  });

  it('opens the library word of a marked hit', async () => {
    const { library } = await openScreen('OnlineSearch');
    await insertWord(library, { note: '第 7 课' });

    await typeText(SEARCH_LABEL, 'たべ');
    await pressButton('已添加，打开「食べる」');

    expect(screen.getByText('第 7 课')).toBeOnTheScreen();
  });

  it('adds the hit to the wordbook in which the search began', async () => {
    const device = await createTestDevice();
    const { id: wordbookId } = await createWordbook(device.library, { name: '旅行' });
    await insertWord(device.library, { wordbookIds: [wordbookId] });
    await renderWithProviders(device, 'Wordbook', { wordbookId });
    await typeText('在这个单词本中搜索', 'およぐ');

    await pressButton('在线查词');
    await pressButton(/^泳ぐ，/);
    await pressButton('保存');
    await pressButton('返回');

    expect(listHeadwords()).toEqual(['泳ぐ']);
  });

  it('says that it needs a connection before anything is typed', async () => {
    await openScreen('OnlineSearch', { scenarios: ['offline'] });

    expect(screen.getByText('在线查词需要联网')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  it('repeats the search of a chosen hit after a restart', async () => {
    const device = await openScreen('OnlineSearch');
    await selectHit('およ', '泳ぐ');

    await renderWithProviders(device, 'OnlineSearch');
    await pressButton('およ');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('およ');
    expect(screen.getByText('游泳')).toBeOnTheScreen();
  });

  it('leaves out text that was only typed', async () => {
    await openScreen('OnlineSearch');

    await typeText(SEARCH_LABEL, 'およ');
    await pressButton('清除搜索');

    expect(screen.queryByText('最近搜索')).not.toBeOnTheScreen();
  });

  it('stays cleared after a restart', async () => {
    const device = await openScreen('OnlineSearch');
    await typeText(SEARCH_LABEL, 'およ');
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await flushUpdates();
    await pressButton('清除搜索');

    await pressButton('清空');
    await renderWithProviders(device, 'OnlineSearch');

    expect(screen.queryByText('最近搜索')).not.toBeOnTheScreen();
  });
});
