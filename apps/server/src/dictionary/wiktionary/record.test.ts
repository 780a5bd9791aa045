import { expect, it } from 'vitest';
import { buildWiktionaryLine } from '../../../testing/entries';
import { convertRecord } from './record';

/** `ruby` is written as "食=た 物=もの". */
function buildForm(form: string, ruby: string, tags = ['canonical']) {
  return { form, tags, ruby: ruby.split(' ').map((pair) => pair.split('=')) };
}

it('converts a kana word, with its meaning in Simplified Chinese', () => {
  expect(convertRecord(buildWiktionaryLine('テレビ', '電視機。'))).toEqual([
    { kana: 'テレビ', kanji: null, pos: 'noun', meaning: '电视机' },
  ]);
});

it.each([
  ['显著的', '显著的'],
  ['穿著衣服說話', '穿着衣服说话'],
])('converts the gloss %s to %s', (gloss, meaning) => {
  expect(convertRecord(buildWiktionaryLine('パン', gloss))).toMatchObject([{ meaning }]);
});

it.each([
  ['食べ物', '食=た 物=もの', 'たべもの'],
  ['日曜日', '日=にち 曜=よう 日=び', 'にちようび'],
])('reads %s from its ruby', (kanji, ruby, kana) => {
  const line = buildWiktionaryLine(kanji, '释义', { forms: [buildForm(kanji, ruby)] });

  expect(convertRecord(line)).toMatchObject([{ kana, kanji }]);
});

it('returns one entry per canonical reading', () => {
  const forms = [
    buildForm('明日', '明日=あした'),
    buildForm('明日', '明日=あす'),
    buildForm('朝', '朝=あした', ['alternative']),
  ];

  const entries = convertRecord(buildWiktionaryLine('明日', '明天', { forms }));

  expect(entries).toMatchObject([{ kana: 'あした' }, { kana: 'あす' }]);
});

it('joins the distinct glosses of all senses', () => {
  const senses = [{ glosses: ['面包'] }, {}, { glosses: ['麵包', '平底鍋'] }];

  const entries = convertRecord(buildWiktionaryLine('パン', '', { senses }));

  expect(entries).toMatchObject([{ meaning: '面包；平底锅' }]);
});

it('shortens a meaning to 100 characters', () => {
  const entries = convertRecord(buildWiktionaryLine('パン', '长'.repeat(500)));

  expect(entries).toMatchObject([{ meaning: `${'长'.repeat(99)}…` }]);
});

it('replaces control characters, which PostgreSQL or the index cannot hold', () => {
  expect(convertRecord(buildWiktionaryLine('パン', '面\0包'))).toMatchObject([
    { meaning: '面 包' },
  ]);
});

it.each([
  ['かく', 'verb', ['godan'], 'verb1'],
  ['みる', 'verb', ['ichidan'], 'verb2'],
  ['する', 'verb', ['suru'], 'verb3'],
  ['くる', 'verb', ['kuru'], 'verb3'],
  ['あり', 'verb', [], 'other'],
  ['すごい', 'adj', [], 'i-adj'],
  ['きれい', 'adj_noun', [], 'na-adj'],
  ['とても', 'adv', [], 'adverb'],
  ['さん', 'unknown', [], 'other'],
])('files %s (%s, %j) as %s', (word, pos, tags, expected) => {
  const entries = convertRecord(buildWiktionaryLine(word, '释义', { pos, tags }));

  expect(entries).toMatchObject([{ pos: expected }]);
});

it.each([
  ['malformed', '{"word":'],
  ['malformed', '[]'],
  ['otherLanguage', buildWiktionaryLine('cat', '猫', { lang_code: 'en' })],
  ['noMeaning', buildWiktionaryLine('ねこ', '')],
  ['noReading', buildWiktionaryLine('猫', '猫')],
])('skips a line as %s', (expected, line) => {
  expect(convertRecord(line)).toBe(expected);
});
