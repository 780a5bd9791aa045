import { createLazyValue } from './cache';
import { KANJI_CLASS } from './characters';
import {
  buildBasicVerbEndings,
  buildIAdjectiveEndings,
  buildIchidanEndings,
  NA_ADJECTIVE_ENDINGS,
  type Endings,
} from './endings';
import type { PartOfSpeech } from './headword';

export type Paradigm = {
  pos: PartOfSpeech;
  /** Matches the dictionary forms, in kana or kanji, that inflect this way. */
  pattern: RegExp;
  /** The suffix of the dictionary form that each of `endings` replaces. */
  dictionaryEnding: string;
  endings: Endings;
};

/** The a, i, u, e and o kana of a consonant, then the て form. */
const GODAN_ROWS = {
  う: 'わ い う え お って',
  く: 'か き く け こ いて',
  ぐ: 'が ぎ ぐ げ ご いで',
  す: 'さ し す せ そ して',
  つ: 'た ち つ て と って',
  ぬ: 'な に ぬ ね の んで',
  ぶ: 'ば び ぶ べ ぼ んで',
  む: 'ま み む め も んで',
  る: 'ら り る れ ろ って',
};

function buildGodan(row: string): Paradigm {
  const [a = '', i = '', u = '', e = '', o = '', te = ''] = row.split(' ');
  const endings = {
    ...buildBasicVerbEndings(i, a, te),
    ba: `${e}ば`,
    potential: `${e}る`,
    volitional: `${o}う`,
    imperative: e,
    passive: `${a}れる`,
    causative: `${a}せる`,
  };
  return { pos: 'verb1', pattern: new RegExp(`.${u}$`), dictionaryEnding: u, endings };
}

function buildParadigm(
  pos: PartOfSpeech,
  pattern: RegExp,
  dictionaryEnding: string,
  endings: Endings,
): Paradigm {
  return { pos, pattern, dictionaryEnding, endings };
}

function buildException(base: Paradigm, pattern: RegExp, overrides: Partial<Endings>): Paradigm {
  return { ...base, pattern, endings: { ...base.endings, ...overrides } };
}

const NO_VOICE_FORMS = { potential: undefined, passive: undefined, causative: undefined };

/** The negative of ある replaces the whole verb, so its endings include `root`. */
function buildAru(root: string): Paradigm {
  const regular = buildGodan(GODAN_ROWS.る.replace(/\S+/g, (ending) => root + ending));
  const pattern = new RegExp(`(^|[がてでにのはも~])${root}る$`);
  return buildException(regular, pattern, { ...NO_VOICE_FORMS, nai: 'ない', nakatta: 'なかった' });
}

function listGodanParadigms(): Paradigm[] {
  const ru = buildGodan(GODAN_ROWS.る);
  const honorificVerb = /(いらっしゃ|おっしゃ|仰|くださ|下さ|なさ|ござ)る$/;
  return [
    { ...buildGodan('か き く け こ って'), pattern: /[い行逝]く$/ },
    { ...buildGodan('ゆか ゆき ゆく ゆけ ゆこ いって'), pattern: /ゆく$/ },
    { ...buildGodan('わ い う え お うて'), pattern: /(^[とこ]|[問請乞])う$/ },
    ...['あ', '有', '在'].map(buildAru),
    buildException(ru, honorificVerb, { masu: 'います', imperative: 'い' }),
    buildException(ru, /^[わ分]かる$/, { potential: undefined }),
    ...Object.values(GODAN_ROWS).map(buildGodan),
  ];
}

function listIchidanParadigms(): Paradigm[] {
  const pattern = new RegExp(
    `[いきぎしじちぢにひびみりえけげせぜてでねへべめれケテレ${KANJI_CLASS}]る$`,
  );
  const regular = buildParadigm('verb2', pattern, 'る', buildIchidanEndings());
  return [
    buildException(regular, /(^|[てで])[く呉]れる$/, { ...NO_VOICE_FORMS, imperative: '' }),
    buildException(regular, /(でき|出来|[み見]え|[き聞]こえ)る$/, NO_VOICE_FORMS),
    regular,
  ];
}

function listIrregularParadigms(): Paradigm[] {
  const suru = buildParadigm('verb3', /する$/, 'する', {
    ...buildIchidanEndings('し', 'し', 'す'),
    potential: 'できる',
    passive: 'される',
    causative: 'させる',
  });
  const zuru = buildParadigm('verb3', /.ずる$/, 'ずる', buildIchidanEndings('じ', 'じ', 'ず'));
  return [
    buildException(suru, /^[愛訳略]する$/, { ...buildGodan(GODAN_ROWS.す).endings, ba: 'すれば' }),
    buildException(suru, new RegExp(`^[${KANJI_CLASS}]する$`), { potential: undefined }),
    suru,
    zuru,
    // Dictionaries disagree on the class of 信ずる.
    { ...zuru, pos: 'verb2' },
    buildParadigm('verb3', /くる$/, 'くる', {
      ...buildIchidanEndings('き', 'こ', 'く'),
      imperative: 'こい',
    }),
    buildParadigm('verb3', /来る$/, '来る', { ...buildIchidanEndings('来'), imperative: '来い' }),
  ];
}

function listAdjectiveParadigms(): Paradigm[] {
  const iAdjective = buildParadigm('i-adj', /.い$/, 'い', buildIAdjectiveEndings());
  const naAdjective = buildParadigm('na-adj', /.$/, '', NA_ADJECTIVE_ENDINGS);
  return [
    { ...iAdjective, pattern: /かわいい$/ },
    buildParadigm('i-adj', /いい$/, 'いい', { ...buildIAdjectiveEndings('よ'), desu: 'いいです' }),
    iAdjective,
    buildException(naAdjective, /^(おなじ|同じ|[こそあど]んな)$/, { attributive: '' }),
    naAdjective,
  ];
}

/** An exception precedes the regular paradigm that it overrides. */
export const getParadigms = createLazyValue(() => [
  ...listGodanParadigms(),
  ...listIchidanParadigms(),
  ...listIrregularParadigms(),
  ...listAdjectiveParadigms(),
]);

/** `kanji` tells homophones apart when `text` is kana: あいする is an exception only as 愛する. */
export function findParadigm(
  text: string,
  pos: PartOfSpeech,
  kanji: string | null = null,
): Paradigm | undefined {
  return getParadigms().find(
    (paradigm) =>
      paradigm.pos === pos &&
      text.endsWith(paradigm.dictionaryEnding) &&
      (paradigm.pattern.test(text) || (kanji !== null && paradigm.pattern.test(kanji))),
  );
}

export function replaceEnding(text: string, paradigm: Paradigm, ending: string): string {
  return text.slice(0, text.length - paradigm.dictionaryEnding.length) + ending;
}
