import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useJapaneseVoices } from '../../hooks/settings/usePronunciation';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LOCALES, THEME_PREFERENCES, type Locale } from '../../models/settings/settings';
import { formatSpeechRate } from '../../models/settings/speech-rate';
import { useSettingsStore } from '../../stores/settings-store';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SortSheet } from '../word/SortSheet';
import { SegmentedRow } from './SegmentedRow';

/** Each language is named in its own script, whatever the interface language. */
const LOCALE_NAMES: Record<Locale, string> = { 'zh-Hans': '简体', 'zh-Hant': '繁體' };

function usePronunciationSummary(): string | undefined {
  const { t } = useTranslation();
  const { voices, selectedVoice } = useJapaneseVoices();
  const speechRate = useSettingsStore((settings) => settings.speechRate);
  if (!voices) return undefined;
  if (!selectedVoice) return t('settings.noJapaneseVoice');
  return `${selectedVoice.name} · ${formatSpeechRate(speechRate)}`;
}

export function GeneralSettingsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { theme, locale, sortKey, sortDir } = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const pronunciationSummary = usePronunciationSummary();
  const sortSheet = useDisclosure();

  return (
    <Card padding="rows">
      <RowGroup>
        <SegmentedRow
          icon="contrast"
          accent="violet"
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
        <SegmentedRow
          icon="language"
          accent="blue"
          label={t('settings.language')}
          options={LOCALES.map((value) => ({ value, label: LOCALE_NAMES[value] }))}
          value={locale}
          onChange={(value) => updateSettings({ locale: value })}
        />
        <ListRow
          icon="swap-vertical"
          label={t('settings.defaultSort')}
          value={`${t(`word.sortKeys.${sortKey}`)} · ${t(`word.sortDirections.${sortDir}`)}`}
          onPress={sortSheet.open}
        />
        <ListRow
          icon="volume-high"
          accent="rose"
          label={t('settings.pronunciation')}
          value={pronunciationSummary}
          onPress={() => navigation.navigate('PronunciationSettings')}
        />
      </RowGroup>
      <SortSheet
        {...sortSheet.props}
        title={t('settings.defaultSort')}
        sort={{ sortKey, sortDir }}
        onChange={updateSettings}
      />
    </Card>
  );
}
