import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateWordCardLayout } from '../../models/image-export/word-card-layout';
import type { Word } from '../../models/word/word';
import { JapaneseText } from '../ui/JapaneseText';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { buildCanvasTextProps, toPoints } from './canvas-units';

/** Below this size the strokes of bold Chinese characters merge in print. */
const MIN_BOLD_FONT_SIZE = 44;

/** The printable card of `word`, for an `ImageCanvas`. */
export function WordCard({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { reading, headword, meaning } = calculateWordCardLayout(word);

  return (
    <View
      className="flex-1 border-primary-light"
      style={{
        margin: toPoints(42),
        padding: toPoints(48),
        borderWidth: toPoints(6),
        borderRadius: toPoints(56),
      }}
    >
      <View
        className="self-start rounded-full bg-primary-subtle"
        style={{ paddingHorizontal: toPoints(30), paddingVertical: toPoints(8) }}
      >
        <Text {...buildCanvasTextProps(42)} color="primary-subtle-foreground">
          {t(`word.pos.${word.pos}`)}
        </Text>
      </View>
      <View className="flex-1 justify-center">
        {reading && (
          <JapaneseText
            {...buildCanvasTextProps(reading.fontSize)}
            color="muted"
            className="text-center"
          >
            {reading.text}
          </JapaneseText>
        )}
        <JapaneseText {...buildCanvasTextProps(headword.fontSize)} className="text-center">
          {headword.text}
        </JapaneseText>
        <View
          className="self-center rounded-full bg-star"
          style={{
            width: toPoints(132),
            height: toPoints(12),
            marginTop: toPoints(32),
            marginBottom: toPoints(52),
          }}
        />
        <Text
          {...buildCanvasTextProps(meaning.fontSize)}
          isBold={meaning.fontSize >= MIN_BOLD_FONT_SIZE}
          className="text-center"
        >
          {meaning.text}
        </Text>
      </View>
      <View className="flex-row items-center justify-center" style={{ gap: toPoints(10) }}>
        <Logo size={toPoints(60)} />
        <Text {...buildCanvasTextProps(38)} color="muted">
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}
