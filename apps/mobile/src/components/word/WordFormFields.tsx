import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { WordForm } from '../../hooks/word/useWordForm';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { FieldLabel } from '../ui/TextField';
import { WordbookChips } from '../wordbook/WordbookChips';
import { KanaField } from './KanaField';
import { PartOfSpeechSheet } from './PartOfSpeechSheet';
import { StarRating } from './StarRating';
import { WordTextField } from './WordTextField';

export function WordFormFields({ form }: { form: WordForm }) {
  const { t } = useTranslation();
  const { control, revision } = form;
  const { field: pos } = useController({ control, name: 'pos' });
  const { field: stars } = useController({ control, name: 'stars' });
  const { field: wordbookIds } = useController({ control, name: 'wordbookIds' });
  const posSheet = useDisclosure();

  return (
    <>
      <Card key={revision} className="gap-3">
        <KanaField form={form} />
        <WordTextField form={form} name="kanji" nextName="meaning" isJapanese />
        <WordTextField form={form} name="meaning" nextName="note" isRequired />
      </Card>
      <Card padding="rows">
        <RowGroup>
          <ListRow
            label={t('word.fields.pos')}
            value={t(`word.pos.${pos.value}`)}
            onPress={posSheet.open}
          />
          <View className="flex-row flex-wrap items-center justify-between py-1">
            <Text className="py-2">{t('word.fields.stars')}</Text>
            <StarRating value={stars.value} onChange={stars.onChange} namePosition="left" />
          </View>
          <View className="gap-1 py-3">
            <FieldLabel label={t('word.fields.wordbooks')} />
            <WordbookChips selectedIds={wordbookIds.value} onChange={wordbookIds.onChange} />
            <WordTextField
              key={revision}
              form={form}
              name="note"
              multiline
              textAlignVertical="top"
            />
          </View>
        </RowGroup>
      </Card>
      <PartOfSpeechSheet {...posSheet.props} value={pos.value} onChange={pos.onChange} />
    </>
  );
}
