import { expect, it } from 'vitest';
import { foldCharacterForms } from './character-forms';

it.each([
  ['図書館', '圖書館', '图书馆'],
  ['経済', '經濟', '经济'],
  ['選挙', '選舉', '选举'],
  ['故郷', '故鄉', '故乡'],
  ['翻訳', '翻譯', '翻译'],
  ['叙述', '敘述', '叙述'],
  ['勉強', '勉強', '勉强'],
  ['什麼', '什麽', '什么'],
])('folds %s and %s to %s', (...spellings) => {
  expect(new Set(spellings.map(foldCharacterForms))).toEqual(new Set([spellings[2]]));
});

it('keeps kana and surrogate pairs', () => {
  expect(foldCharacterForms('𠮟るテスト😀')).toBe('𠮟るテスト😀');
});
