import { MAX_QUERY_LENGTH } from '@wakaba/contracts';
import { isKanaText, type PartOfSpeech, type Spelling } from '@wakaba/japanese';
import { Converter } from 'opencc-js/t2cn';
import { z } from 'zod';
import type { Entry } from '../entry';

/** A hit prefills a word's meaning, so an encyclopedic definition is cut short. */
const MAX_MEANING_LENGTH = 100;

const POS_BY_NAME = new Map<string, PartOfSpeech>([
  ['noun', 'noun'],
  ['name', 'noun'],
  ['pron', 'noun'],
  ['num', 'noun'],
  ['adj_noun', 'na-adj'],
  ['adv', 'adverb'],
  ['particle', 'particle'],
  ['intj', 'expression'],
  ['phrase', 'expression'],
  ['proverb', 'expression'],
]);

const textSchema = z.string().transform((text) => text.replace(/\p{Cc}+/gu, ' ').trim());
const textListSchema = z.array(textSchema).default([]);

const formSchema = z.object({
  form: textSchema.default(''),
  tags: textListSchema,
  ruby: z.array(z.array(textSchema)).default([]),
});

const recordSchema = z.object({
  word: textSchema,
  lang_code: z.string(),
  pos: z.string().default(''),
  tags: textListSchema,
  senses: z.array(z.object({ glosses: textListSchema, tags: textListSchema })).default([]),
  forms: z.array(formSchema).default([]),
});

type WiktionaryRecord = z.infer<typeof recordSchema>;

export type SkipReason = 'malformed' | 'otherLanguage' | 'noMeaning' | 'noReading';

const convertCharacters = Converter({ from: 't', to: 'cn' });
const convertTaiwanCharacters = Converter({ from: 'tw', to: 'cn' });

/** Leaves a Simplified gloss as it is, because the rule for Taiwan's 看著 would turn 显著 into 显着. */
function convertToSimplified(gloss: string): string {
  return convertCharacters(gloss) === gloss ? gloss : convertTaiwanCharacters(gloss);
}

function parseRecord(line: string): WiktionaryRecord | null {
  try {
    return recordSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

/** Replaces each base text with its reading, from the left: 食べる with [食, た] gives たべる. */
function applyRuby({ form, ruby }: z.infer<typeof formSchema>): string {
  return ruby.reduce((text, [base = '', reading = '']) => text.replace(base, () => reading), form);
}

function listSpellings({ word, forms }: WiktionaryRecord): Spelling[] {
  const spellings = forms
    .filter(({ tags, ruby }) => tags.includes('canonical') && ruby.length > 0)
    .map((form) => ({ kana: applyRuby(form), kanji: form.form }));
  return (spellings.length > 0 ? spellings : [{ kana: word, kanji: null }]).filter(
    ({ kana, kanji }) => isKanaText(kana) && (kana + (kanji ?? '')).length <= MAX_QUERY_LENGTH,
  );
}

function getVerbClass(record: WiktionaryRecord): PartOfSpeech {
  const tags = [record, ...record.forms, ...record.senses].flatMap((item) => item.tags);
  if (tags.includes('godan')) return 'verb1';
  if (tags.includes('ichidan')) return 'verb2';
  return tags.includes('suru') || tags.includes('kuru') ? 'verb3' : 'other';
}

function getPartOfSpeech(record: WiktionaryRecord): PartOfSpeech {
  if (record.pos === 'verb') return getVerbClass(record);
  if (record.pos === 'adj') return record.word.endsWith('い') ? 'i-adj' : 'na-adj';
  return POS_BY_NAME.get(record.pos) ?? 'other';
}

function buildMeaning({ senses }: WiktionaryRecord): string {
  const glosses = senses
    .flatMap((sense) => sense.glosses)
    .map((gloss) => convertToSimplified(gloss).replace(/[。；]$/, ''))
    .filter((gloss) => gloss !== '');
  const characters = [...[...new Set(glosses)].join('；')];
  return characters.length > MAX_MEANING_LENGTH
    ? `${characters.slice(0, MAX_MEANING_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Converts one line of wiktextract JSONL to an entry per reading, or returns why it has none. */
export function convertRecord(line: string): Entry[] | SkipReason {
  const record = parseRecord(line);
  if (!record) return 'malformed';
  if (record.lang_code !== 'ja') return 'otherLanguage';
  const meaning = buildMeaning(record);
  if (meaning === '') return 'noMeaning';
  const spellings = listSpellings(record);
  if (spellings.length === 0) return 'noReading';
  return spellings.map((spelling) => ({ ...spelling, meaning, pos: getPartOfSpeech(record) }));
}
