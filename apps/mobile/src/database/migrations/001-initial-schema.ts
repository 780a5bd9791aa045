export const initialSchema = [
  `create table words (
    sequence integer primary key,
    id text not null unique,
    kana text not null check (kana <> ''),
    kanji text check (kanji <> ''),
    meaning text not null check (meaning <> ''),
    pos text not null check (posRank is not null),
    stars integer not null check (stars between 1 and 5),
    note text,
    source text not null check (source in ('manual', 'search', 'textbook', 'csv')),
    sourceRef text,
    createdAt integer not null,
    updatedAt integer not null,
    correctCount integer not null check (correctCount between 0 and attemptCount),
    attemptCount integer not null,
    lastPracticedAt integer,
    dueAt integer,
    intervalDays integer not null check (intervalDays >= 0),
    stability real,
    difficulty real,
    duplicateKey text not null,
    kanaSortKey text not null,
    searchText text not null,
    accuracy real as (1.0 * correctCount / nullif(attemptCount, 0)),
    posRank integer as (
      case pos
        when 'noun' then 1 when 'verb1' then 2 when 'verb2' then 3 when 'verb3' then 4
        when 'i-adj' then 5 when 'na-adj' then 6 when 'adverb' then 7 when 'particle' then 8
        when 'expression' then 9 when 'other' then 10
      end
    )
  ) strict`,
  'create index wordsByDuplicateKey on words (duplicateKey)',
  'create index wordsByDueAt on words (dueAt, stars) where dueAt is not null',
  'create index wordsByKana on words (kanaSortKey)',
  `create index wordsByWrongCount on words (attemptCount - correctCount desc, correctCount)
    where attemptCount > correctCount`,
  // Ties are in ascending `sequence` in both directions, so a column with many ties needs one
  // index per direction.
  'create index wordsByCreatedAtAsc on words (createdAt)',
  'create index wordsByCreatedAtDesc on words (createdAt desc)',
  'create index wordsByStarsAsc on words (stars)',
  'create index wordsByStarsDesc on words (stars desc)',
  'create index wordsByAccuracyAsc on words (accuracy)',
  'create index wordsByAccuracyDesc on words (accuracy desc)',
  'create index wordsByPosAsc on words (posRank)',
  'create index wordsByPosDesc on words (posRank desc)',

  `create table wordbooks (
    id text primary key,
    name text not null check (length(name) between 1 and 30),
    nameKey text not null unique,
    color text not null,
    isTextbook integer not null check (isTextbook in (0, 1)),
    createdAt integer not null
  ) strict`,

  `create table wordbookWords (
    wordbookId text not null references wordbooks (id) on delete cascade,
    wordId text not null references words (id) on delete cascade,
    primary key (wordbookId, wordId)
  ) strict, without rowid`,
  'create index wordbookWordsByWord on wordbookWords (wordId)',

  `create table practiceSessions (
    id text primary key,
    mode text not null check (mode in ('A', 'B_zhToKana', 'B_kanaToZh', 'C')),
    filters text not null check (json_valid(filters)),
    plannedCount integer not null check (plannedCount > 0),
    answeredCount integer not null,
    correctCount integer not null check (correctCount between 0 and answeredCount),
    startedAt integer not null,
    endedAt integer
  ) strict`,
  'create index practiceSessionsByStartedAt on practiceSessions (startedAt)',

  `create table practiceAnswers (
    sequence integer primary key,
    id text not null unique,
    sessionId text not null references practiceSessions (id) on delete cascade,
    wordId text references words (id) on delete set null,
    correct integer not null check (correct in (0, 1)),
    answerText text,
    at integer not null
  ) strict`,
  'create index practiceAnswersBySession on practiceAnswers (sessionId)',
  'create index practiceAnswersByWord on practiceAnswers (wordId)',
  'create index practiceAnswersByTime on practiceAnswers (at, correct)',

  `create table librarySnapshot (
    id integer primary key check (id = 1),
    createdAt integer not null,
    wordCount integer not null,
    documentText text not null
  ) strict`,
];
