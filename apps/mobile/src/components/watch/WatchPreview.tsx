import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWordWindow } from '../../hooks/word/useWordQueries';
import { getWrittenForm } from '../../models/word/word';
import { DARK_THEME, SHADOWS } from '../../theme/theme';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { JapaneseText } from '../ui/JapaneseText';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

const ROW_COUNT = 3;
/** The drawing has a fixed size, so its text does not follow the system's text size. */
const FIXED_LINE = { allowFontScaling: false, numberOfLines: 1 };

function WatchDisplay() {
  const { t } = useTranslation();
  const words = useWordWindow({}, { sortKey: 'createdAt', sortDir: 'desc' }).data?.words;

  return (
    <View className="flex-1 gap-1 overflow-hidden rounded-[32px] bg-background px-2 pt-2.5">
      <View className="flex-row items-center justify-between px-1">
        <View className="rounded-full bg-primary-subtle p-1">
          <Icon name="library" size={12} color="primary" />
        </View>
        <Text {...FIXED_LINE} isBold size="small" color="primary">
          {t('wordbook.allWords')}
        </Text>
      </View>
      {words?.slice(0, ROW_COUNT).map((word) => (
        <View key={word.id} className="rounded-xl bg-border px-2 py-1">
          <JapaneseText {...FIXED_LINE}>{getWrittenForm(word)}</JapaneseText>
          <Text {...FIXED_LINE} size="small" color="muted">
            {word.meaning}
          </Text>
        </View>
      ))}
      {words?.length === 0 && (
        <View className="items-center gap-1 pt-4">
          <Logo size={56} />
          <Text {...FIXED_LINE} size="small" color="muted">
            {t('word.list.emptyTitle')}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A drawing of the watch app with the learner's newest words. */
export function WatchPreview() {
  return (
    <ThemeProvider aria-hidden theme={DARK_THEME} className="items-center">
      <View className="h-6 w-20 bg-primary" />
      <View className="absolute -right-1.5 top-16 h-7 w-3 rounded bg-muted" />
      <View className="h-[168px] w-[138px] rounded-[36px] bg-inactive p-1" style={SHADOWS.floating}>
        <WatchDisplay />
      </View>
      <View className="h-6 w-20 bg-primary" />
    </ThemeProvider>
  );
}
