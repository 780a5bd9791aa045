import { describe, expect, it } from 'vitest';
import { buildEntry } from '../../testing/entries';
import { setUpTestServer } from '../../testing/test-server';
import { searchEntries } from './search';

// Most common first.
const { database } = await setUpTestServer([
  buildEntry('ここ|', 'noun', '这里'),
  buildEntry('にほん|日本', 'noun', '日本'),
  buildEntry('ほんや|本屋', 'noun', '书店'),
  buildEntry('ほんだな|本棚', 'noun', '书架'),
  buildEntry('ほん|本', 'noun', '书'),
  buildEntry('ちゅうがっこう|中学校', 'noun', '初中'),
  buildEntry('がっこうせいかつ|学校生活', 'noun', '校园生活'),
  buildEntry('がっこう|学校', 'noun', '学校'),
  buildEntry('いただく|', 'verb1', '得到；吃'),
  buildEntry('たべる|食べる', 'verb2', '吃'),
  buildEntry('いく|行く', 'verb1', '去'),
  buildEntry('たかい|高い', 'i-adj', '高的；（价格）昂贵'),
  buildEntry('きる|着る', 'verb2', '穿'),
  buildEntry('きる|切る', 'verb1', '切'),
  buildEntry('きって|切手', 'noun', '邮票'),
  buildEntry('べんきょうする|勉強する', 'verb3', '学习，用功'),
  buildEntry('けいざい|経済', 'noun', '财经'),
  buildEntry('コーヒー|', 'noun', '咖啡'),
  buildEntry('テレビ|', 'noun', '电视'),
  buildEntry('タクシー|', 'noun', '出租车'),
  buildEntry('こうこう|高校', 'noun', '高中'),
  buildEntry('パーセント|', 'noun', '百分比（%）'),
  buildEntry('たつ|立つ', 'verb1', '站'),
  buildEntry('たてる|建てる', 'verb2', '盖'),
  buildEntry('きれい|', 'na-adj', '漂亮'),
  buildEntry('やくにたつ|役に立つ', 'expression', '有帮助'),
  buildEntry('こども|子供', 'noun', '儿童'),
  buildEntry('もうしこむ|申し込む', 'verb1', '报名'),
  buildEntry('かたづける|片付ける', 'verb2', '收拾'),
  buildEntry('ときどき|時々', 'adverb', '偶尔'),
  buildEntry('ふたり|二人', 'noun', '两个人'),
  ...Array.from({ length: 40 }, (_, index) => buildEntry(`ばん|${index}番`, 'other', '编号标记')),
]);

async function searchHeadwords(query: string): Promise<string[]> {
  return (await searchEntries(database, query)).map(({ kana, kanji }) => kanji ?? kana);
}

describe('matching', () => {
  it.each([
    ['hiragana', 'たべる', '食べる'],
    ['katakana for a hiragana word', 'タベル', '食べる'],
    ['hiragana for a katakana word', 'てれび', 'テレビ'],
    ['half-width kana', 'ﾃﾚﾋﾞ', 'テレビ'],
    ['kanji', '食べる', '食べる'],
    ['Simplified forms of the kanji', '经济', '経済'],
    ['Traditional forms of the kanji', '經濟', '経済'],
    ['romaji', 'Taberu', '食べる'],
    ['unfinished romaji', 'benky', '勉強する'],
    ['romaji with doubled vowels', 'koohii', 'コーヒー'],
    ['inflected romaji', 'tabemashita', '食べる'],
    ['a Simplified meaning', '电视', 'テレビ'],
    ['a Traditional meaning', '電視', 'テレビ'],
    ["a meaning in Taiwan's wording", '計程車', 'タクシー'],
    ['a later sense', '用功', '勉強する'],
    ['a whole meaning with punctuation', '学习，用功', '勉強する'],
    ['a bracketed part of a meaning', '价格', '高い'],
    ['a polite past form', '食べました', '食べる'],
    ['a negative past form', '行かなかった', '行く'],
    ['the て form of an adjective', '高くて', '高い'],
    ['a form of a する verb', '勉強しています', '勉強する'],
    ['a form of an expression', '役に立ちます', '役に立つ'],
    ["an adjective's meaning with 的", '漂亮的', 'きれい'],
  ])('finds by %s', async (_description, query, expected) => {
    expect(await searchHeadwords(query)).toEqual([expected]);
  });

  it.each([
    ['%', ['パーセント']],
    ['た%', []],
    ['_', []],
    ['た_る', []],
    ['\\', []],
    ["'", []],
  ])('treats %s as literal text', async (query, expected) => {
    expect(await searchHeadwords(query)).toEqual(expected);
  });
});

describe('a query without a direct hit', () => {
  it.each([
    ['in quotation marks', '「食べる」', '食べる'],
    ['followed by its reading', '食べる（たべる）', '食べる'],
    ['with spaces', 'べんきょう します', '勉強する'],
    ['in a question', '食べませんか', '食べる'],
    ['in a request', '食べてください', '食べる'],
    ['in a request in romaji', 'tabete kudasai', '食べる'],
    ['with です', 'テレビです', 'テレビ'],
    ['with an honorific prefix', 'お勉強', '勉強する'],
    ['with a repeated kanji in place of 々', '时时', '時々'],
    ['with a digit in place of a kanji', '２人', '二人'],
    ['with kana in place of a kanji', '子ども', '子供'],
    ['with less okurigana', '申込みます', '申し込む'],
    ['with other long vowels', 'こうひい', 'コーヒー'],
    ['inflected in romaji without long vowels', 'benkyoshimasu', '勉強する'],
    ['inflected in romaji with zu for づ', 'katazukemasu', '片付ける'],
  ])('finds a word %s', async (_description, query, expected) => {
    expect(await searchHeadwords(query)).toEqual([expected]);
  });

  it.each(['子ねこ', '中校', 'こどもべや', '子.*', 'こうひった'])(
    'finds nothing for %s',
    async (query) => {
      expect(await searchHeadwords(query)).toEqual([]);
    },
  );
});

describe('order', () => {
  it.each([
    ['本', ['本', '本屋', '本棚', '日本']],
    ['がっこう', ['学校', '学校生活', '中学校']],
  ])('is exact, prefix, then infix for %s, common words first', async (query, expected) => {
    expect(await searchHeadwords(query)).toEqual(expected);
  });

  it('puts an exact match before an inflection of the right verb class', async () => {
    expect(await searchHeadwords('きって')).toEqual(['切手', '切る']);
  });

  it('puts a verb before a more common one of which it is the potential form', async () => {
    expect(await searchHeadwords('たてます')).toEqual(['建てる', '立つ']);
  });

  it('puts a first sense before a later sense of a more common word', async () => {
    expect(await searchHeadwords('吃')).toEqual(['食べる', 'いただく']);
  });

  it('puts romaji with the typed vowel length first', async () => {
    expect(await searchHeadwords('koukou')).toEqual(['高校', 'ここ']);
  });

  it.each(['号', '编号标'])('keeps the 30 most common hits for %s', async (query) => {
    const expected = Array.from({ length: 30 }, (_, index) => `${index}番`);

    expect(await searchHeadwords(query)).toEqual(expected);
  });
});
