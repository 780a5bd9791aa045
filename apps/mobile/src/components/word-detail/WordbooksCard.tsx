import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useSetWordbooksOfWord } from '../../hooks/wordbook/useWordbookLinks';
import { useWordbookIdsOfWord, useWordbooks } from '../../hooks/wordbook/useWordbookQueries';
import { toggleValue } from '../../models/toggle-value';
import { Card, CardTitle } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { QueryFallback } from '../ui/QueryFallback';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { getWordbookIcon } from '../wordbook/wordbook-icon';
import { WordbookPicker } from '../wordbook/WordbookPicker';

export function WordbooksCard({ wordId }: { wordId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordbooks = useWordbooks() ?? [];
  const wordbookIdsQuery = useWordbookIdsOfWord(wordId);
  const { mutate: setWordbooks } = useSetWordbooksOfWord(wordId);
  const picker = useDisclosure();

  const wordbookIds = wordbookIdsQuery.data;
  if (!wordbookIds) return <QueryFallback query={wordbookIdsQuery} />;

  const linkedWordbooks = wordbooks.filter(({ id }) => wordbookIds.includes(id));
  return (
    <Card>
      <CardTitle title={t('word.fields.wordbooks')}>
        <TextButton
          label={t('wordDetail.wordbooks.choose')}
          trailingIcon="chevron-forward"
          onPress={picker.open}
        />
      </CardTitle>
      {wordbookIds.length === 0 && <Text color="muted">{t('wordDetail.wordbooks.empty')}</Text>}
      <View className="flex-row flex-wrap gap-x-2">
        {linkedWordbooks.map((wordbook) => (
          <Chip
            key={wordbook.id}
            isSelected
            icon={getWordbookIcon(wordbook)}
            label={wordbook.name}
            accessibilityLabel={t('wordDetail.wordbooks.open', { name: wordbook.name })}
            onPress={() => navigation.navigate('Wordbook', { wordbookId: wordbook.id })}
          />
        ))}
      </View>
      <WordbookPicker
        {...picker.props}
        isMultiple
        title={t('wordDetail.wordbooks.choose')}
        selectedIds={wordbookIds}
        onSelect={({ id }) => setWordbooks(toggleValue(wordbookIds, id))}
      />
    </Card>
  );
}
