import { createTestLibrary, insertWords } from '../../../testing/factories';
import { listSynonyms } from './practice-words';

it.each([
  ['票', { meaning: '票' }, 1],
  ['很，非常', { meaning: '相当；非常' }, 1],
  ['穿', { meaning: '穿（鞋）' }, 1],
  ['穿（鞋）', { meaning: '穿' }, 1],
  ['图书馆', { meaning: '圖書館' }, 1],
  ['～先生', { meaning: '～先生' }, 1],
  ['……先生', { meaning: '……先生' }, 1],
  ['票', { meaning: '邮票' }, 0],
  ['手纸', { kana: 'てがみ', kanji: '手紙', meaning: '信' }, 0],
])('for the meaning %s and the word %j, finds %i synonyms', async (meaning, other, expected) => {
  const library = await createTestLibrary();
  const [word] = await insertWords(library, [{ meaning }, other]);

  expect(await listSynonyms(library, word)).toHaveLength(expected);
});
