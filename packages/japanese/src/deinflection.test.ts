import { expect, it } from 'vitest';
import { conjugateWord } from './conjugation';
import { listDictionaryForms } from './deinflection';

it.each([
  ['食べました', '食べる', 'verb2'],
  ['行かなかった', '行く', 'verb1'],
  ['高くて', '高い', 'i-adj'],
  ['読んでいません', '読む', 'verb1'],
  ['食べさせられた', '食べる', 'verb2'],
  ['会いたくない', '会う', 'verb1'],
  ['勉強しました', '勉強する', 'verb3'],
  ['勉強しました', '勉強', 'verb3'],
  ['静かじゃない', '静か', 'na-adj'],
])('traces %s to %s (%s)', (inflected, text, pos) => {
  expect(listDictionaryForms(inflected)).toContainEqual({ text, pos });
});

it.each([
  ['行いて', '行く'],
  ['書って', '書く'],
  ['あらない', 'ある'],
])('does not trace %s to %s', (inflected, text) => {
  expect(listDictionaryForms(inflected)).not.toContainEqual({ text, pos: 'verb1' });
});

it.each(['', '図書館'])('finds no candidate for "%s"', (text) => {
  expect(listDictionaryForms(text)).toEqual([]);
});

it.each([
  ['まつ', 'verb1'],
  ['しぬ', 'verb1'],
  ['ある', 'verb1'],
  ['くださる', 'verb1'],
  ['みる', 'verb2'],
  ['くる', 'verb3'],
  ['する', 'verb3'],
  ['いい', 'i-adj'],
  ['しずか', 'na-adj'],
] as const)('reverses every conjugation of %s (%s)', (text, pos) => {
  expect.hasAssertions();
  for (const { kana } of conjugateWord({ kana: text, kanji: null, pos }) ?? []) {
    expect(listDictionaryForms(kana)).toContainEqual({ text, pos });
  }
});
