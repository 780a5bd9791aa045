import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatPercentage } from '../../models/word/accuracy';
import { calculateMasteredRatio, type WordbookSummary } from '../../models/wordbook/wordbook';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { getWordbookIcon } from './wordbook-icon';

interface WordbookCardProps {
  wordbook: WordbookSummary;
  onPress: () => void;
  onMenuPress: () => void;
}

export function WordbookCard({ wordbook, onPress, onMenuPress }: WordbookCardProps) {
  const { t } = useTranslation();
  const { name, color, isTextbook, wordCount } = wordbook;
  const tint = useTheme().colors[color];
  const masteredRatio = calculateMasteredRatio(wordbook);
  const countText = t('wordbook.wordCount', { count: wordCount });
  const masteredText = t('wordbook.mastered', { percentage: formatPercentage(masteredRatio) });

  return (
    <Card padding="none" className="grow">
      <LinearGradient
        colors={[applyOpacity(tint, 0.12), applyOpacity(tint, 0)]}
        end={[0.5, 0.75]}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        role="button"
        aria-label={[name, countText, masteredText].join('，')}
        onPress={onPress}
        className="grow gap-1 p-4 active:opacity-70"
      >
        <View className="mb-1 flex-row items-center gap-1.5">
          <IconTile icon={getWordbookIcon(wordbook)} accent={color} />
          {isTextbook && (
            <Text size="small" color="muted">
              {t('wordbook.textbookMark')}
            </Text>
          )}
        </View>
        <Text isBold size="section" numberOfLines={2} className="grow">
          {name}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-1">
          <Text size="caption" color="muted">
            {countText}
          </Text>
          <Text size="caption" color="muted">
            {masteredText}
          </Text>
        </View>
        <ProgressBar label={masteredText} ratio={masteredRatio} color={color} />
      </Pressable>
      <View className="absolute right-1 top-4">
        <IconButton
          icon="ellipsis-horizontal"
          label={t('wordbook.menu.open', { name })}
          onPress={onMenuPress}
        />
      </View>
    </Card>
  );
}
