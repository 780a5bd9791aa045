import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCsvTemplate } from '../../hooks/csv/useCsvTemplate';
import { Banner } from '../ui/Banner';
import { Card, CardTitle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { CSV_LIMITS } from './csv-limits';
import { CsvExampleTable } from './CsvExampleTable';

const RULES = ['required', 'header', 'limits'] as const;

/** Explains the format before a file is chosen. */
export function CsvGuide() {
  const { t } = useTranslation();
  const { words, shareTemplate } = useCsvTemplate();
  return (
    <>
      <Card className="flex-row items-center gap-3">
        <IconTile icon="document-text" accent="green" size={56} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" isBold size="section">
            {t('csv.guide.title')}
          </Text>
          <Text size="caption" color="muted">
            {t('csv.guide.message')}
          </Text>
        </View>
      </Card>
      <Card>
        <CardTitle title={t('csv.guide.formatTitle')}>
          <TextButton
            label={t('csv.guide.shareTemplate')}
            trailingIcon="share-outline"
            onPress={shareTemplate}
          />
        </CardTitle>
        <View className="mt-1 gap-2.5">
          <CsvExampleTable words={words} />
          {RULES.map((rule) => (
            <View key={rule} className="flex-row gap-2">
              <Icon name="checkmark-circle" size={18} color="primary" />
              <Text size="caption" className="flex-1">
                {t(`csv.guide.${rule}`, CSV_LIMITS)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Banner message={t('csv.guide.openWith')} />
    </>
  );
}
