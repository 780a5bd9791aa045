import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchResults } from '../../components/dictionary/SearchResults';
import { SearchSuggestions } from '../../components/dictionary/SearchSuggestions';
import { StackScreen } from '../../components/layouts/StackScreen';
import { SearchField } from '../../components/ui/SearchField';
import { useRecentSearches } from '../../hooks/dictionary/useRecentSearches';
import { buildDraftFromHit } from '../../models/dictionary/dictionary';
import type { StackScreenProps } from '../../models/navigation';
import { buildDraftFromQuery } from '../../models/word/query-draft';
import type { WordDraft } from '../../models/word/word';

export function OnlineSearchScreen({ navigation, route }: StackScreenProps<'OnlineSearch'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { recordSearch } = useRecentSearches();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const initialQuery = route.params?.query?.trim() ?? '';
  const [query, setQuery] = useState(initialQuery);
  // The search field is uncontrolled. Using `revision` as its key makes it show a chosen query.
  const [revision, setRevision] = useState(0);

  function changeQuery(text: string) {
    setQuery(text.trim());
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function selectQuery(selectedQuery: string) {
    Keyboard.dismiss();
    changeQuery(selectedQuery);
    setRevision(revision + 1);
  }

  function finishSearch() {
    Keyboard.dismiss();
    recordSearch(query);
  }

  function isOpenedFromForm(): boolean {
    return navigation.getState().routes.at(-2)?.name === 'AddWord';
  }

  /** A new form is pushed over this screen, so that saving it returns to the results. */
  function openForm(draft: WordDraft) {
    finishSearch();
    if (isOpenedFromForm()) navigation.popTo('AddWord', { draft }, { merge: true });
    else navigation.navigate('AddWord', { draft, wordbookId: route.params?.wordbookId });
  }

  function addManually() {
    // The form already has `initialQuery`, in the field where the learner typed it.
    if (isOpenedFromForm() && (query === initialQuery || query === '')) navigation.goBack();
    else openForm(buildDraftFromQuery(query));
  }

  function openWord(wordId: string) {
    finishSearch();
    navigation.navigate('WordDetail', { wordId });
  }

  return (
    <StackScreen title={t('dictionary.title')} isScrollable={false}>
      <View className="px-4 pb-2 pt-1">
        <SearchField
          key={revision}
          placeholder={t('dictionary.placeholder')}
          initialText={query}
          autoFocus={revision === 0 && initialQuery === ''}
          onChangeText={changeQuery}
          onSubmit={finishSearch}
        />
      </View>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
          {query === '' ? (
            <SearchSuggestions onSelectQuery={selectQuery} onAddManually={addManually} />
          ) : (
            <SearchResults
              query={query}
              onSelectHit={(hit) => openForm(buildDraftFromHit(hit))}
              onOpenWord={openWord}
              onAddManually={addManually}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
    </StackScreen>
  );
}
