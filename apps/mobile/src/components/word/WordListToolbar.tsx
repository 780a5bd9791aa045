import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useWordFilterLabels } from '../../hooks/word/useWordFilterLabels';
import type { WordListState } from '../../hooks/word/useWordListState';
import { Chip } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import { SortSheet } from './SortSheet';
import { PartOfSpeechFilterSheet, StarFilterSheet } from './WordFilterSheets';

export function WordListToolbar({ list }: { list: WordListState }) {
  const { filter, updateFilter, sort, setSort, areMeaningsHidden, setAreMeaningsHidden } = list;
  const { t } = useTranslation();
  const { describeStars, describePartsOfSpeech } = useWordFilterLabels();
  const sortSheet = useDisclosure();
  const starSheet = useDisclosure();
  const posSheet = useDisclosure();

  return (
    <View>
      <View className="px-4">
        <SearchField
          placeholder={t(
            filter.scope.kind === 'inWordbook' ? 'word.list.searchInWordbook' : 'word.list.search',
          )}
          initialText={filter.searchQuery}
          onChangeText={(searchQuery) => updateFilter({ searchQuery })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 px-4 pb-0.5 pt-1.5"
      >
        <Chip
          isSelected
          label={t(`word.sortKeys.${sort.sortKey}`)}
          accessibilityLabel={t('word.list.sort')}
          trailingIcon={sort.sortDir === 'asc' ? 'arrow-up' : 'arrow-down'}
          onPress={sortSheet.open}
        />
        <Chip
          isSelected={filter.stars.length > 0}
          label={describeStars(filter.stars) ?? t('word.sortKeys.stars')}
          accessibilityLabel={t('word.list.filterByStars')}
          trailingIcon="chevron-down"
          onPress={starSheet.open}
        />
        <Chip
          isSelected={filter.partsOfSpeech.length > 0}
          label={describePartsOfSpeech(filter.partsOfSpeech) ?? t('word.fields.pos')}
          accessibilityLabel={t('word.list.filterByPos')}
          trailingIcon="chevron-down"
          onPress={posSheet.open}
        />
        <View className="ml-auto">
          <Chip
            role="checkbox"
            isSelected={areMeaningsHidden}
            icon="eye-off-outline"
            label={t('word.list.hideMeanings')}
            onPress={() => setAreMeaningsHidden(!areMeaningsHidden)}
          />
        </View>
      </ScrollView>
      <SortSheet {...sortSheet.props} title={t('word.list.sort')} sort={sort} onChange={setSort} />
      <StarFilterSheet
        {...starSheet.props}
        values={filter.stars}
        onChange={(stars) => updateFilter({ stars })}
      />
      <PartOfSpeechFilterSheet
        {...posSheet.props}
        values={filter.partsOfSpeech}
        onChange={(partsOfSpeech) => updateFilter({ partsOfSpeech })}
      />
    </View>
  );
}
