import type { PartOfSpeech } from '@wakaba/japanese';
import { insertRows } from '@wakaba/mobile/src/database/bulk';
import type { Stars } from '@wakaba/mobile/src/models/word/word';
import type { Library } from '@wakaba/mobile/src/services/library';
import { buildNewWordRow } from '@wakaba/mobile/src/services/word/word-rows';
import { addWordsToWordbook } from '@wakaba/mobile/src/services/wordbook/wordbook-links';
import { createWordbook } from '@wakaba/mobile/src/services/wordbook/wordbooks';
import { subDays, subMinutes } from 'date-fns';

import { seedPracticeHistory } from './practice-history';

const TEXTBOOK = '标日初级上';
const TRAVEL = '东京旅行';
const DRAMA = '日剧生词';
const MISTAKES = '总是记错';
const HONORIFICS = '敬语';

type SampleWord = [
  kana: string,
  kanji: string | null,
  meaning: string,
  pos: PartOfSpeech,
  stars: Stars,
  wordbookNames: string[],
  note?: string,
];

/** Newest first. The last word has a 20-character headword and a 200-character meaning. */
const SAMPLE_WORDS: SampleWord[] = [
  [
    'たべる',
    '食べる',
    '吃',
    'verb2',
    4,
    [TEXTBOOK],
    '尊敬语是「召し上がる」，自谦语是「いただく」。',
  ],
  ['としょかん', '図書館', '图书馆', 'noun', 3, [TEXTBOOK]],
  ['なつかしい', '懐かしい', '令人怀念的', 'i-adj', 5, [DRAMA, MISTAKES]],
  ['コンビニ', null, '便利店', 'noun', 2, [TRAVEL]],
  ['のりかえる', '乗り換える', '换乘，转车', 'verb2', 4, [TRAVEL]],
  ['しずか', '静か', '安静', 'na-adj', 3, [TEXTBOOK]],
  ['なおす', '直す', '修理；改正', 'verb1', 3, [TEXTBOOK, MISTAKES]],
  ['きっぷ', '切符', '票', 'noun', 3, [TRAVEL]],
  ['チケット', null, '票', 'noun', 2, [TRAVEL]],
  ['べんきょうする', '勉強する', '学习', 'verb3', 4, [TEXTBOOK]],
  ['てがみ', '手紙', '信', 'noun', 3, [TEXTBOOK, MISTAKES]],
  ['きがえる', '着替える', '换衣服', 'verb2', 3, [DRAMA]],
  ['でかける', '出かける', '出门', 'verb2', 3, [TEXTBOOK]],
  ['はし', '橋', '桥', 'noun', 2, [TRAVEL]],
  ['はし', '箸', '筷子', 'noun', 2, [TRAVEL]],
  ['いらっしゃる', null, '来，去，在（尊敬语）', 'verb1', 5, [HONORIFICS]],
  ['うかがう', '伺う', '拜访；请教（自谦语）', 'verb1', 4, [HONORIFICS]],
  ['ゆっくり', null, '慢慢地', 'adverb', 1, []],
  ['まさか', null, '难道，怎么会', 'adverb', 3, [DRAMA]],
  [
    'ほんねんもどうぞよろしくおねがいもうしあげます',
    '本年もどうぞよろしくお願い申し上げます。',
    '今年也请您多多关照，用于贺年卡和新年问候；'.repeat(10).slice(0, 200),
    'expression',
    1,
    [],
  ],
];

const PRACTICE_DAYS_AGO = [12, 9, 6, 4, 2, 1, 1, 0];

/** Fills `library` with a few weeks of one learner's words, wordbooks and practice. */
export async function seedSampleLibrary(library: Library): Promise<void> {
  const now = library.clock.getTime();
  const words = SAMPLE_WORDS.map(
    ([kana, kanji, meaning, pos, stars, wordbookNames, note = null], index) => ({
      wordbookNames,
      row: buildNewWordRow(
        { kana, kanji, meaning, pos, stars, note, source: 'manual', sourceRef: null },
        library.generateId(),
        subDays(now, 14 + index).getTime(),
      ),
    }),
  );
  await insertRows(
    library.database,
    'words',
    words.map(({ row }) => row),
  );

  for (const name of [TEXTBOOK, TRAVEL, DRAMA, MISTAKES, HONORIFICS]) {
    const wordbook = await createWordbook(library, { name, isTextbook: name === TEXTBOOK });
    const members = words.filter(({ wordbookNames }) => wordbookNames.includes(name));
    await addWordsToWordbook(
      library,
      wordbook.id,
      members.map(({ row }) => row.id),
    );
  }

  const startTimes = PRACTICE_DAYS_AGO.map((days, index) =>
    subMinutes(subDays(now, days), 5 * (PRACTICE_DAYS_AGO.length - index)).getTime(),
  );
  await seedPracticeHistory(
    library,
    words.map(({ row }) => row.id),
    startTimes,
  );
}
