import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useAddWordsToWordbook } from '../../hooks/wordbook/useWordbookLinks';
import type { PracticeWord } from '../../models/practice/practice-session';
import { getWrittenForm } from '../../models/word/word';
import { Card, CardTitle } from '../ui/Card';
import { RowGroup } from '../ui/RowGroup';
import { TextButton } from '../ui/TextButton';
import { SpeakButton } from '../word/SpeakButton';
import { WordSummary } from '../word/WordSummary';
import { WordbookPicker } from '../wordbook/WordbookPicker';

export function WrongWordsCard({ words }: { words: PracticeWord[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const picker = useDisclosure();
  const addWordsMutation = useAddWordsToWordbook();

  return (
    <Card padding="none" className="px-4 pb-1 pt-4">
      <CardTitle title={t('practice.results.wrongWords')}>
        <TextButton label={t('practice.results.saveWrongWords')} onPress={picker.open} />
      </CardTitle>
      <RowGroup>
        {words.map((word) => (
          <View key={word.id} className="-mr-2 flex-row items-center">
            <Pressable
              role="button"
              aria-label={`${getWrittenForm(word)}，${word.meaning}`}
              onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
              className="flex-1 flex-row py-2 active:opacity-60"
            >
              <WordSummary word={word} />
            </Pressable>
            <SpeakButton text={word.kana} />
          </View>
        ))}
      </RowGroup>
      <WordbookPicker
        {...picker.props}
        title={t('practice.results.saveWrongWords')}
        onSelect={(target) =>
          addWordsMutation.mutate({ target, wordIds: words.map(({ id }) => id) })
        }
      />
    </Card>
  );
}
