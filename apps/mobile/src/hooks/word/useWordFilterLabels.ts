import type { PartOfSpeech } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';

import type { Stars } from '../../models/word/word';

/** Short descriptions of a filter's values. Each is null when nothing is selected. */
export function useWordFilterLabels() {
  const { t } = useTranslation();

  function describeStars(stars: readonly Stars[]): string | null {
    if (stars.length === 0) return null;
    return t('word.starList', { levels: [...stars].sort().join('、') });
  }

  function describePartsOfSpeech(partsOfSpeech: readonly PartOfSpeech[]): string | null {
    const [firstPos, ...otherPos] = partsOfSpeech;
    if (!firstPos) return null;
    const firstName = t(`word.pos.${firstPos}`);
    return otherPos.length === 0 ? firstName : `${firstName} +${otherPos.length}`;
  }

  return { describeStars, describePartsOfSpeech };
}
