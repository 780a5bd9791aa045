import {
  containsKanji,
  convertRomajiToHiragana,
  convertRomajiToKatakana,
  isRomaji,
} from '@wakaba/japanese';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WordForm } from '../../hooks/word/useWordForm';
import { Chip } from '../ui/Chip';
import { WordTextField } from './WordTextField';

/** The kana field, which offers to convert romaji and to move kanji to its own field. */
export function KanaField({ form }: { form: WordForm }) {
  const { t } = useTranslation();
  const text = useWatch({ control: form.control, name: 'kana' }).trim();
  const hasKanji = containsKanji(text);

  /** Swaps the two fields, so that text already typed under kanji is not lost. */
  function moveKanji() {
    const kanjiText = form.getValues('kanji').trim();
    form.fillFields({ kana: kanjiText === text ? '' : kanjiText, kanji: text });
  }

  return (
    <WordTextField
      form={form}
      name="kana"
      nextName="kanji"
      isRequired
      isJapanese
      error={hasKanji ? t('word.errors.kanaContainsKanji') : undefined}
    >
      {hasKanji && (
        <View className="flex-row">
          <Chip isSelected icon="arrow-down" label={t('word.form.moveKanji')} onPress={moveKanji} />
        </View>
      )}
      {isRomaji(text) && (
        <View className="flex-row flex-wrap gap-x-2">
          {[convertRomajiToHiragana(text), convertRomajiToKatakana(text)].map((kana, index) => (
            <Chip
              key={index}
              isSelected
              isJapanese
              label={kana}
              onPress={() => form.fillFields({ kana }, 'kanji')}
            />
          ))}
        </View>
      )}
    </WordTextField>
  );
}
