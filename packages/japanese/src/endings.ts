/** In table order. Only adjectives have desu, adverbial and attributive. */
export const CONJUGATION_FORMS = [
  'masu',
  'desu',
  'te',
  'nai',
  'ta',
  'nakatta',
  'ba',
  'potential',
  'volitional',
  'imperative',
  'passive',
  'causative',
  'adverbial',
  'attributive',
] as const;

export type ConjugationForm = (typeof CONJUGATION_FORMS)[number];

/** `stem` is what auxiliaries attach to: the き of 書きたい. */
export type Endings = Partial<Record<ConjugationForm, string>> &
  Record<'stem' | 'te' | 'nai' | 'ta', string>;

export function buildBasicVerbEndings(stem: string, negativeStem: string, te: string): Endings {
  const ta = te.replace(/て$/, 'た').replace(/で$/, 'だ');
  return {
    stem,
    masu: `${stem}ます`,
    te,
    ta,
    nai: `${negativeStem}ない`,
    nakatta: `${negativeStem}なかった`,
  };
}

/** 来る takes the ichidan endings on three stems (き, こ, く), which are empty for 食べる. */
export function buildIchidanEndings(stem = '', negativeStem = stem, plainStem = stem): Endings {
  return {
    ...buildBasicVerbEndings(stem, negativeStem, `${stem}て`),
    ba: `${plainStem}れば`,
    potential: `${negativeStem}られる`,
    volitional: `${negativeStem}よう`,
    imperative: `${negativeStem}ろ`,
    passive: `${negativeStem}られる`,
    causative: `${negativeStem}させる`,
  };
}

export function buildIAdjectiveEndings(stem = ''): Endings {
  return {
    stem,
    desu: `${stem}いです`,
    te: `${stem}くて`,
    nai: `${stem}くない`,
    ta: `${stem}かった`,
    nakatta: `${stem}くなかった`,
    ba: `${stem}ければ`,
    adverbial: `${stem}く`,
  };
}

export const NA_ADJECTIVE_ENDINGS: Endings = {
  stem: '',
  desu: 'です',
  te: 'で',
  nai: 'ではない',
  ta: 'だった',
  nakatta: 'ではなかった',
  ba: 'なら',
  adverbial: 'に',
  attributive: 'な',
};
