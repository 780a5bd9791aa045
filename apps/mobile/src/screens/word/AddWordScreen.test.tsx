import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { insertWord } from '../../../testing/factories';
import { failStatements } from '../../../testing/faults';
import {
  createTestDevice,
  findDialog,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { listHeadwords, listRowLabels } from '../../../testing/word-list';
import { countWordsByWordbook } from '../../../testing/wordbooks';
import { countWords } from '../../services/word/word-list';
import { createWordbook } from '../../services/wordbook/wordbooks';

/** The library has 食べる and an empty wordbook, 旅行. */
async function openAddWord() {
  const device = await createTestDevice();
  await insertWord(device.library);
  await createWordbook(device.library, { name: '旅行' });
  await renderWithProviders(device, 'AddWord');
  return device;
}

async function typeWord(kana, kanji, meaning) {
  await typeText('假名', kana);
  await typeText('汉字', kanji);
  await typeText('释义', meaning);
}

it('names the required fields that are empty', async () => {
  await openAddWord();

  await pressButton('保存');

  expect(screen.getByText('缺少假名')).toBeOnTheScreen();
  expect(screen.getByText('缺少释义')).toBeOnTheScreen();
});

it('writes nothing back to a field while the learner types, so IME composition continues', async () => {
  await openAddWord();

  await typeText('假名', 'たb');

  const { value, defaultValue, maxLength } = screen.getByLabelText('假名').props;
  expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
});

it.each(['てれび', 'テレビ'])('converts romaji to %s in one tap', async (kana) => {
  await openAddWord();
  await typeText('假名', 'terebi');

  await pressButton(kana);

  expect(screen.getByLabelText('假名')).toHaveDisplayValue(kana);
});

it('continues in the kanji field after converting romaji', async () => {
  await openAddWord();
  await typeText('假名', 'eki');

  await pressButton('えき');

  expect(screen.getByLabelText('汉字')).toHaveProp('autoFocus', true);
});

it('moves kanji from the kana field to the kanji field', async () => {
  await openAddWord();
  await typeText('假名', '飲む');

  await pressButton('移到汉字栏');

  expect(screen.getByLabelText('汉字')).toHaveDisplayValue('飲む');
  expect(screen.getByLabelText('假名')).toHaveDisplayValue('');
});

it('shows the existing word before adding a duplicate', async () => {
  const { library } = await openAddWord();
  await typeWord('たべる', '食べる', '吃饭');

  await pressButton('保存');

  expect((await findDialog()).getByText('吃')).toBeOnTheScreen();
  expect(await countWords(library)).toBe(1);
});

it('opens the existing word from the duplicate dialog', async () => {
  await openAddWord();
  await typeWord('たべる', '食べる', '吃饭');
  await pressButton('保存');

  await pressButton('查看这个单词');

  expect(await screen.findByText('taberu')).toBeOnTheScreen();
});

it('adds the existing word to the chosen wordbook in place of a duplicate', async () => {
  await openAddWord();
  await pressControl('checkbox', '旅行');
  await typeWord('たべる', '食べる', '吃饭');
  await pressButton('保存');

  await pressButton('把它加入所选单词本');

  expect(listRowLabels()).toEqual(['食べる，たべる，吃，3 星，旅行']);
});

it('adds a duplicate when the learner confirms', async () => {
  await openAddWord();
  await typeWord('たべる', '食べる', '吃饭');
  await pressButton('保存');

  await pressButton('仍然添加');

  expect(listHeadwords()).toEqual(['食べる', '食べる']);
});

it('keeps the wordbooks for the next word after "save and add another"', async () => {
  const { library } = await openAddWord();
  await pressControl('checkbox', '旅行');
  await typeWord('えき', '駅', '车站');
  await pressButton('保存并继续');

  await typeWord('きっぷ', '切符', '票');
  await pressButton('保存');

  expect(await countWordsByWordbook(library)).toEqual({ 旅行: 2 });
});

it('clears the text for the next word after "save and add another"', async () => {
  await openAddWord();
  await typeWord('えき', '駅', '车站');

  await pressButton('保存并继续');

  expect(screen.getByLabelText('汉字')).toHaveDisplayValue('');
});

it('keeps the typed text when the learner decides not to leave', async () => {
  await openAddWord();
  await typeText('释义', '车站');

  await pressButton('关闭');
  await pressButton('继续编辑');

  expect(screen.getByLabelText('释义')).toHaveDisplayValue('车站');
});

it('keeps the form and stores nothing when the write fails', async () => {
  const { library, connection } = await openAddWord();
  failStatements(connection, /insert into "wordbookWords"/);
  await typeWord('えき', '駅', '车站');

  await pressButton('保存');

  expect(screen.getByText(/^没能保存/)).toBeOnTheScreen();
  expect(screen.getByLabelText('释义')).toHaveDisplayValue('车站');
  expect(await countWords(library)).toBe(1);
});

describe('star control', () => {
  it('follows a drag', async () => {
    await openAddWord();

    act(() =>
      fireGestureHandler(getByGestureTestId('star-drag'), [{ x: 100 }, { x: 40 }, { x: 10 }]),
    );

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '1 星 见过就好' });
  });

  it('is adjustable by a screen reader', async () => {
    await openAddWord();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '4 星 比较重要' });
  });

  it('plays a haptic tick on a change', async () => {
    const { services } = await openAddWord();

    fireEvent.press(screen.getByTestId('star-5'));

    expect(services.haptics.playedFeedback).toEqual(['selection']);
  });
});
