import { describe, expect, it } from 'vitest';
import { buildSearchPatterns, buildSearchText } from './search';

type WordFields = Partial<Parameters<typeof buildSearchText>[0]>;

function matchWord(fields: WordFields, query: string): 'exact' | 'partial' | 'none' {
  const searchText = buildSearchText({
    kana: 'これ',
    kanji: null,
    pos: 'noun',
    meaning: '这个',
    note: null,
    ...fields,
  });
  const { exact, partial } = buildSearchPatterns(query);
  if (!partial.some((pattern) => searchText.includes(pattern))) return 'none';
  return exact.some((pattern) => searchText.includes(pattern)) ? 'exact' : 'partial';
}

describe.each<[word: WordFields, exact: string[], partial: string[], none: string[]]>([
  [
    { kana: 'つくえ', kanji: '机' },
    ['tsukue', 'tukue', 'ツクエ', 'ﾂｸｴ', 'ＴＳＵＫＵＥ'],
    ['ts', 'くえ'],
    ['sukue'],
  ],
  [
    { kana: 'しんぶん', kanji: '新聞' },
    ['shinbun', 'shimbun', 'sinnbunn', '新闻'],
    ['sh'],
    ['しんぷん'],
  ],
  [{ kana: 'アパート' }, ['apaato', 'apa-to', 'apāto', 'apato', 'あぱーと'], ['アパ-'], ['abato']],
  [
    { kana: 'たべる', kanji: '食べる', pos: 'verb2', meaning: '吃' },
    ['吃', ' 食べる\u3000'],
    ['tab', '食', '食べます', 'タベタ', 'tabemashita'],
    ['tak', 'る食'],
  ],
  [
    { kana: 'としょかん', kanji: '図書館', meaning: '图书馆' },
    ['圖書館', 'toshokan'],
    ['図書'],
    ['書店'],
  ],
  [
    { kana: 'かきます', kanji: '書きます', pos: 'verb1' },
    ['書きます'],
    ['書く', '書いて'],
    ['書きる'],
  ],
  [
    { kana: 'きる', kanji: '着る', pos: 'verb2', meaning: '穿（上衣）；承担' },
    ['穿', '承擔'],
    ['上衣', 'きて'],
    ['きって', 'verb'],
  ],
  [{ kana: '～さん' }, ['さん', '〜さん'], ['さ'], ['ざん']],
  [{ kana: 'なん／なに' }, ['なに', 'nan'], ['な'], ['なんなに']],
  [
    { kana: 'これ', note: 'Lesson 3\n100% a_b' },
    ['これ'],
    ['lesson 3', '%', '_'],
    ['1%0', 'l_sson'],
  ],
])('search for %j', (word, exact, partial, none) => {
  it.each(exact)('matches "%s" exactly', (query) => {
    expect(matchWord(word, query)).toBe('exact');
  });

  it.each(partial)('matches "%s" partially', (query) => {
    expect(matchWord(word, query)).toBe('partial');
  });

  it.each(none)('does not match "%s"', (query) => {
    expect(matchWord(word, query)).toBe('none');
  });
});

it.each(['%', '_', '-', '~'])('does not treat "%s" as a wildcard', (query) => {
  expect(matchWord({}, query)).toBe('none');
});

it('does not count a whole note as an exact match', () => {
  expect(matchWord({ note: '常考' }, '常考')).toBe('partial');
});

it.each(['', ' \u3000\n'])('builds no patterns for the blank query %j', (query) => {
  expect(buildSearchPatterns(query)).toEqual({ exact: [], partial: [] });
});
