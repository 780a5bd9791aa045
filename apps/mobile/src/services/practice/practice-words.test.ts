import { createTestLibrary, insertWords } from '../../../testing/factories';
import { listSynonyms } from './practice-words';

async function countSynonyms(word, otherWord) {
  const library = await createTestLibrary();
  const [storedWord] = await insertWords(library, [
    { kana: 'きっぷ', kanji: null, ...word },
    { kana: 'チケット', kanji: null, ...otherWord },
  ]);
  return (await listSynonyms(library, storedWord)).length;
}

it.each([
  ['票', '票', 1],
  ['很，非常', '相当；非常', 1],
  ['穿', '穿（鞋）', 1],
  ['穿（鞋）', '穿', 1],
  ['新鲜的', '新鲜', 1],
  ['图书馆', '圖書館', 1],
  ['～先生', '～先生', 1],
  ['……先生', '……先生', 1],
  ['票', '邮票', 0],
  ['土', '土地', 0],
])('for the meanings %s and %s, finds %i synonyms', async (meaning, otherMeaning, expected) => {
  expect(await countSynonyms({ meaning }, { meaning: otherMeaning })).toBe(expected);
});

it('finds another form of the word whose meaning is worded differently', async () => {
  const word = { kana: 'おせじ', kanji: 'お世辞', meaning: '恭维话' };

  expect(await countSynonyms(word, { kana: 'せじ', kanji: '世辞', meaning: '奉承' })).toBe(1);
});

it('does not match a meaning against the kanji of another word', async () => {
  expect(await countSynonyms({ meaning: '手纸' }, { kanji: '手紙', meaning: '信' })).toBe(0);
});
