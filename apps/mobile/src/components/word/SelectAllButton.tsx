import { useTranslation } from 'react-i18next';

import type { WordSelection } from '../../hooks/word/useWordSelection';
import { TextButton } from '../ui/TextButton';

export function SelectAllButton({ selection }: { selection: WordSelection }) {
  const { t } = useTranslation();
  return (
    <TextButton
      label={t(selection.areAllMatchesSelected ? 'common.deselectAll' : 'common.selectAll')}
      isDisabled={!selection.hasMatches}
      onPress={selection.toggleAllMatches}
    />
  );
}
