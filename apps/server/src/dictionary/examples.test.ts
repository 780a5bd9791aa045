import { describe, expect, it } from 'vitest';
import { buildEntry } from '../../testing/entries';
import { setUpTestServer } from '../../testing/test-server';
import { listExamples } from './examples';

const SENTENCES = [
  ['パン|', 'noun', '今朝パンを食べました。'],
  ['たべる|食べる', 'verb2', '野菜を食べる。'],
  ['やさい|野菜', 'noun', '野菜を食べる。'],
  ['たべもの|食べ物', 'noun', '好きな食べ物は何ですか。'],
  ['はし|箸', 'noun', 'はしを使います。'],
  ['はし|橋', 'noun', '橋を渡ります。'],
  ['ひ|日', 'noun', '日が沈みます。'],
  ['にちようび|日曜日', 'noun', '日曜日に会いましょう。'],
  ['りょこう|旅行', 'noun', '3日の旅行です。'],
  ['あめ|雨', 'noun', '雨の日は家にいます。'],
  ['いく|行く', 'verb1', '学校へ行きます。'],
  ['おこなう|行う', 'verb1', '会議を行った。'],
  ['パンダ|', 'noun', 'パンダを見ました。'],
  ['これ|', 'noun', 'これは本です。'],
  ['これから|', 'adverb', 'これから出かけます。'],
  ['べんきょうする|勉強する', 'verb3', '図書館で勉強します。'],
  ['もうしこむ|申し込む', 'verb1', '試験を申し込んだ。'],
  ['しずか|静か', 'na-adj', '静かな町です。'],
  ['おばあさん|', 'noun', 'おばあさんは元気です。'],
  ['こんなん|困難', 'noun', '困難を乗り越えた。'],
  ['かぜ|風邪', 'noun', '風邪で休みます。'],
  ['かくにん|確認', 'noun', '確認をお願いします。'],
  ['かくにんする|確認する', 'verb3', '時間を確認しておこう。'],
  ['きづく|気づく', 'verb1', '間違いに気づいた。'],
  ['かわいい|', 'i-adj', 'かわいい犬ですね。', '可爱的'],
  ['ほうき|', 'noun', 'ほうきで掃きます。', '扫帚'],
  ['やくにたつ|役に立つ', 'expression', '辞書は役に立つ。'],
  ['クラス|', 'noun', 'クラスは十人です。'],
  ['くらす|暮らす', 'verb1', '京都で一か月暮らした。'],
  ['やね|屋根', 'noun', '冷え込んで、屋根が傷んだ。'],
] as const;

const { database } = await setUpTestServer([
  ...SENTENCES.map(([entryKey, pos, sentence, meaning]) =>
    buildEntry(entryKey, pos, meaning, sentence),
  ),
  ...Array.from({ length: 7 }, (_, index) =>
    buildEntry(`ひき|${index}匹`, 'other', '只', `猫が${index}匹います。`),
  ),
]);

async function listSentences(entryKey: string): Promise<string[]> {
  const { kana, kanji } = buildEntry(entryKey);
  return (await listExamples(database, { kana, kanji })).map(({ ja }) => ja);
}

it("lists the entry's own example first, and no sentence twice", async () => {
  expect(await listSentences('たべる|食べる')).toEqual([
    '野菜を食べる。',
    '今朝パンを食べました。',
  ]);
});

it('lists at most five examples', async () => {
  expect(await listSentences('ねこ|猫')).toHaveLength(5);
});

describe('a word entered by hand', () => {
  it.each([
    ['in ます form', 'たべます|食べます', '野菜を食べる。'],
    ['without its kanji', 'たべる|', '野菜を食べる。'],
    ['in ます form without its kanji', 'たべます|', '野菜を食べる。'],
    ['without する', 'べんきょう|勉強', '図書館で勉強します。'],
    ['with other okurigana', 'もうしこむ|申込む', '試験を申し込んだ。'],
    ['in textbook notation', 'しずか［な］|静か［な］', '静かな町です。'],
    ['with Simplified characters', 'はし|桥', '橋を渡ります。'],
    ['with more kanji than its entry', 'きづく|気付く', '間違いに気づいた。'],
    ['with kanji, when its entry has none', 'かわいい|可愛い', 'かわいい犬ですね。'],
    ['as an expression in ます form', 'やくにたちます|役に立ちます', '辞書は役に立つ。'],
    ['as the kana of a noun and its する verb', 'かくにん|', '確認をお願いします。'],
    ['as hiragana with a katakana homophone', 'くらす|', '京都で一か月暮らした。'],
    ['as hiragana for a katakana word', 'ぱんだ|', 'パンダを見ました。'],
    ['that has no entry', 'わたる|渡る', '橋を渡ります。'],
    ['that has no entry, in ます form', 'あいます|会います', '日曜日に会いましょう。'],
  ])('gets examples %s', async (_description, entryKey, expected) => {
    expect((await listSentences(entryKey))[0]).toBe(expected);
  });

  it.each(['はし|端', 'はし|', 'にち|日', 'おばさん|', 'ほうき|放棄', '%|%'])(
    'gets none as %s',
    async (entryKey) => {
      expect(await listSentences(entryKey)).toEqual([]);
    },
  );
});

it.each([
  ['a homophone', 'はし|橋', ['橋を渡ります。']],
  ['a compound or a counter', 'ひ|日', ['日が沈みます。', '雨の日は家にいます。']],
  ['a form shared with another verb', 'いく|行く', ['学校へ行きます。']],
  ['only the stem of the verb', 'でる|出る', []],
  ['the word as okurigana', 'かける|', []],
  ['the verb inside a compound verb', 'こえる|越える', []],
  ['the stem as the start of a compound verb', 'ひえる|冷える', []],
  ['a counter with か', 'つき|月', []],
  ['a short word inside an ending', 'こう|', []],
  ['a verb with the same kanji', 'きず|傷', []],
  ['the verb of the noun', 'やすみ|休み', []],
  ['a longer katakana word', 'パン|', ['今朝パンを食べました。']],
  ['a longer hiragana word', 'これ|', ['これは本です。']],
])('omits a sentence with %s', async (_description, entryKey, expected) => {
  expect(await listSentences(entryKey)).toEqual(expected);
});
