import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useWordbooks } from '../../hooks/wordbook/useWordbookQueries';
import { toggleValue } from '../../models/toggle-value';
import type { Wordbook } from '../../models/wordbook/wordbook';
import { Chip } from '../ui/Chip';
import { WordbookPicker } from './WordbookPicker';

/** The number of newest wordbooks that are offered without opening the picker. */
const SUGGESTION_COUNT = 3;

interface WordbookChipsProps {
  selectedIds: string[];
  onChange: (wordbookIds: string[]) => void;
}

/** The wordbooks of one word. */
export function WordbookChips({ selectedIds, onChange }: WordbookChipsProps) {
  const { t } = useTranslation();
  const wordbooks = useWordbooks() ?? [];
  const picker = useDisclosure();
  const shownWordbooks = wordbooks.filter(
    ({ id }, index) => selectedIds.includes(id) || index >= wordbooks.length - SUGGESTION_COUNT,
  );

  function toggleWordbook({ id }: Wordbook) {
    onChange(toggleValue(selectedIds, id));
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {shownWordbooks.map((wordbook) => (
        <Chip
          key={wordbook.id}
          role="checkbox"
          label={wordbook.name}
          isSelected={selectedIds.includes(wordbook.id)}
          icon={selectedIds.includes(wordbook.id) ? 'checkmark' : undefined}
          onPress={() => toggleWordbook(wordbook)}
        />
      ))}
      <Chip icon="add" label={t('wordbook.chooseOrCreate')} onPress={picker.open} />
      <WordbookPicker
        {...picker.props}
        isMultiple
        title={t('wordbook.links.add')}
        selectedIds={selectedIds}
        onSelect={toggleWordbook}
      />
    </View>
  );
}
