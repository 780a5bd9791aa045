import { useTranslation } from 'react-i18next';

import { hasAttributeFilter } from '../../models/word/word-query';
import type { WordWindow } from '../../models/word/word-window';
import { Text } from '../ui/Text';

/** Shown while a search or filter narrows the list and has matches. */
export function MatchCount({ wordWindow }: { wordWindow: WordWindow }) {
  const { t } = useTranslation();
  const { filter, matchCount: count } = wordWindow;
  const isFiltered = hasAttributeFilter(filter) || Boolean(filter.searchQuery?.trim());
  if (!isFiltered || count === 0) return null;
  return (
    <Text size="caption" color="muted" className="px-5 pb-2">
      {t('word.list.matchCount', { count })}
    </Text>
  );
}
