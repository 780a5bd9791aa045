import { memoizeByKey } from './cache';
import {
  buildIAdjectiveEndings,
  buildIchidanEndings,
  CONJUGATION_FORMS,
  type Endings,
} from './endings';
import type { Paradigm } from './paradigms';
import { listDistinctTexts } from './strings';

const MASU_FORMS = ['ました', 'ません', 'ませんでした', 'ましょう', 'まして', 'ましたら', 'ませ'];
const POLITE_NEGATIVES = ['ありません', 'ありませんでした'];

/** The table's forms, and those built on た and ない: 書いたら, 書かなければ. */
function listCommonEndings(endings: Endings): string[] {
  const negativeEndings = buildIAdjectiveEndings(endings.nai.slice(0, -1));
  return [endings, negativeEndings].flatMap((table) => [
    ...CONJUGATION_FORMS.flatMap((form) => table[form] ?? []),
    `${table.ta}ら`,
    `${table.ta}り`,
  ]);
}

function listSimpleVerbEndings(endings: Endings): string[] {
  const { masu = '', nai, stem } = endings;
  return [
    ...listCommonEndings(endings),
    ...MASU_FORMS.map((form) => masu.replace(/ます$/, form)),
    ...listCommonEndings(buildIAdjectiveEndings(`${stem}た`)),
    ...['たい', 'ながら', 'なさい', 'そう'].map((auxiliary) => stem + auxiliary),
    `${nai}で`,
    nai.replace(/ない$/, 'ず'),
  ];
}

/** 書ける, 書かれる, 書かせる and 書いている inflect further, as ichidan verbs. */
function listVerbEndings(endings: Endings): string[] {
  const { potential, passive, causative } = endings;
  const voiceStems = [potential, passive, causative, causative?.replace(/る$/, 'られる')].flatMap(
    (ending) => ending?.slice(0, -1) ?? [],
  );
  return [endings, ...voiceStems.map((stem) => buildIchidanEndings(stem))].flatMap((table) => [
    ...listSimpleVerbEndings(table),
    `${table.te}いる`,
    ...listSimpleVerbEndings(buildIchidanEndings(`${table.te}い`)),
    table.te.replace(/て$/, 'ちゃ').replace(/で$/, 'じゃ'),
  ]);
}

function listAdjectiveEndings(endings: Endings): string[] {
  return [
    ...listCommonEndings(endings),
    ...POLITE_NEGATIVES.map((negative) => endings.nai.replace(/ない$/, negative)),
    ...['さ', 'そう', 'すぎ', 'すぎる', '過ぎ'].map((suffix) => endings.stem + suffix),
  ];
}

function listEndingsByPartOfSpeech({ pos, endings }: Paradigm): string[] {
  switch (pos) {
    case 'i-adj':
      return [...listAdjectiveEndings(endings), `${endings.ta}です`, `${endings.nakatta}です`];
    case 'na-adj':
      return [
        ...listAdjectiveEndings(endings),
        ...listAdjectiveEndings({ ...endings, nai: 'じゃない' }),
        'だ',
        'でした',
      ];
    default:
      return listVerbEndings(endings);
  }
}

/** Lists what can replace the dictionary ending in running text, such as かれていました for く. */
export const listInflectedEndings = memoizeByKey((paradigm: Paradigm) =>
  listDistinctTexts(listEndingsByPartOfSpeech(paradigm)),
);
