import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './render';

/** Returns the label of each row, top to bottom. FlashList keeps recycled cells in any order. */
export function listRowLabels() {
  return screen
    .queryAllByTestId('word-row')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel);
}

export function listHeadwords() {
  return listRowLabels().map((label) => label.split('，')[0]);
}

function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

export function findWordRow(headword) {
  return screen.findByLabelText(new RegExp(`^${headword}，`));
}

/** Starts multi-select with a long press on the first word, then taps the others. */
export async function selectWords(firstHeadword, ...otherHeadwords) {
  fireEvent(await findWordRow(firstHeadword), 'longPress');
  for (const headword of otherHeadwords) fireEvent.press(await findWordRow(headword));
  await flushUpdates();
}
