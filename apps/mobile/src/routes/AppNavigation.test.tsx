import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { tapNotification } from '../../testing/reminder-screens';
import {
  createTestDevice,
  flushUpdates,
  pressButton,
  renderWithProviders,
} from '../../testing/render';
import { selectWords } from '../../testing/word-list';
import { seedWordbooks } from '../../testing/wordbooks';
import { showToast } from '../stores/toast-store';

const backListeners = new Set<() => boolean>();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** As on Android, the newest listener runs first. */
async function pressBackButton() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await flushUpdates();
}

async function startSelection() {
  const device = await createTestDevice();
  const { wordIds } = await seedWordbooks(device.library);
  await renderWithProviders(device);
  await selectWords('食べる');
  return { ...device, wordIds };
}

async function openDialogOverSheet() {
  await startSelection();
  await pressButton('加入单词本');
  await pressButton('新建单词本');
}

describe('the back button', () => {
  it('closes a dialog before the sheet under it', async () => {
    await openDialogOverSheet();

    await pressBackButton();

    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });

  it('closes a sheet before it leaves multi-select', async () => {
    await startSelection();
    await pressButton('加入单词本');

    await pressBackButton();

    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.getByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  it('leaves a screen that a reminder opened over multi-select', async () => {
    const device = await startSelection();
    await tapNotification(device, { kind: 'interval', wordId: device.wordIds[0] });

    await pressBackButton();

    expect(screen.getByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });
});

describe('a dialog', () => {
  it('hides the screen and its sheet from screen readers', async () => {
    await openDialogOverSheet();

    expect(screen.getByRole('heading')).toHaveTextContent('新建单词本');
  });

  it('closes on the escape gesture of VoiceOver', async () => {
    await openDialogOverSheet();

    fireEvent(screen.getByTestId('dialog'), 'accessibilityEscape');

    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it('leaves the action of a toast reachable', async () => {
    const onPress = jest.fn();
    await openDialogOverSheet();
    act(() => showToast({ message: '已删除', action: { label: '撤销', onPress } }));

    await pressButton('撤销');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

it('limits a toast to four lines', async () => {
  const message = `已添加「${'出発'.repeat(50)}」`;
  await renderWithProviders(await createTestDevice());

  act(() => showToast({ message }));

  expect(screen.getByText(message)).toHaveProp('numberOfLines', 4);
});
