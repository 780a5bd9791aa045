import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientHeader } from '../../components/layouts/GradientHeader';
import { RecordFallbackScreen } from '../../components/layouts/RecordFallbackScreen';
import { TopBar } from '../../components/layouts/TopBar';
import { Card, CardTitle } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { ConjugationCard } from '../../components/word-detail/ConjugationCard';
import { ExamplesCard } from '../../components/word-detail/ExamplesCard';
import { HeadwordCard } from '../../components/word-detail/HeadwordCard';
import { HistoryCard } from '../../components/word-detail/HistoryCard';
import { ProgressCard } from '../../components/word-detail/ProgressCard';
import { WordbooksCard } from '../../components/word-detail/WordbooksCard';
import { useWordDeletion } from '../../hooks/word/useWordMutations';
import { useWord } from '../../hooks/word/useWordQueries';
import type { StackScreenProps } from '../../models/navigation';

export function WordDetailScreen({ navigation, route }: StackScreenProps<'WordDetail'>) {
  const { t } = useTranslation();
  const { wordId } = route.params;
  const insets = useSafeAreaInsets();
  const wordQuery = useWord(wordId);
  const { deleteWord } = useWordDeletion();

  const word = wordQuery.data;
  if (!word) return <RecordFallbackScreen query={wordQuery} deletedTitle={t('word.deleted')} />;

  function editWord() {
    navigation.navigate('EditWord', { wordId });
  }

  const actions = (
    <>
      <IconButton
        variant="header"
        icon="image-outline"
        label={t('wordDetail.saveCard')}
        onPress={() => navigation.navigate('WordCard', { wordId })}
      />
      <IconButton
        variant="header"
        icon="create-outline"
        label={t('word.form.editTitle')}
        onPress={editWord}
      />
      <IconButton
        variant="header"
        icon="trash-outline"
        label={t('wordDetail.delete')}
        onPress={() => deleteWord(word, navigation.goBack)}
      />
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <GradientHeader>
        <TopBar variant="header" actions={actions} />
      </GradientHeader>
      <View className="mx-4 flex-1 overflow-hidden rounded-t-card">
        <ScrollView
          key={wordId}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ gap: 12, paddingBottom: insets.bottom + 16 }}
        >
          <HeadwordCard word={word} />
          {word.note !== null && (
            <Card>
              <CardTitle title={t('word.fields.note')} />
              <Text selectable>{word.note}</Text>
            </Card>
          )}
          <ExamplesCard word={word} onEdit={editWord} />
          <ConjugationCard word={word} onEdit={editWord} />
          <ProgressCard word={word} />
          <WordbooksCard wordId={wordId} />
          <HistoryCard word={word} />
        </ScrollView>
      </View>
    </View>
  );
}
