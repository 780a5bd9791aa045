import { useTranslation } from 'react-i18next';

import type { WordInput } from '../../models/word/word';
import { useCsvShare } from './useCsvExport';

/** The example words that the guide shows, and a function that shares them as a file. */
export function useCsvTemplate() {
  const { t } = useTranslation();
  const shareCsv = useCsvShare();
  const { fileName, meanings, note } = t('csv.template', { returnObjects: true });
  const words: WordInput[] = [
    { kana: 'たべる', kanji: '食べる', meaning: meanings.verb, pos: 'verb2', stars: 4, note: null },
    { kana: 'しずか', kanji: '静か', meaning: meanings.adjective, pos: 'na-adj', stars: 2, note },
    { kana: 'コンビニ', kanji: null, meaning: meanings.noun, pos: 'noun', stars: 3, note: null },
  ];
  return {
    words,
    shareTemplate: () => shareCsv({ title: fileName, listWords: async () => words }),
  };
}
