import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CsvPreview } from '../../models/csv/csv-preview';
import { formatExcerpt } from '../../models/csv/word-csv-parser';
import { Banner } from '../ui/Banner';
import { ResultTile } from '../ui/ResultTile';

const SAMPLE_LABEL_COUNT = 3;

/** The counts for the whole file, and what the import will ignore or replace. */
export function CsvTotals({ preview }: { preview: CsvPreview }) {
  const { t } = useTranslation();
  const { newWordCount, errors, columns, unknownPosLabels, invalidStarsCount } = preview;
  const duplicateCount = preview.duplicateRowNumbers.size;
  const tiles = [
    { name: 'importable', accent: 'green', count: newWordCount },
    { name: 'duplicate', accent: 'amber', count: duplicateCount },
    { name: 'invalid', accent: 'rose', count: errors.length },
  ] as const;

  const ignoredNames = columns.flatMap(({ field, header, sampleText }, index) => {
    const isIgnored = field === null && (header !== '' || sampleText !== '');
    return isIgnored ? [header || t('csv.columns.name', { columnNumber: index + 1 })] : [];
  });
  const sampleLabels = [...new Set(unknownPosLabels)].slice(0, SAMPLE_LABEL_COUNT);
  const notices = [
    ignoredNames.length > 0 && t('csv.preview.ignoredColumns', { names: ignoredNames.join('、') }),
    unknownPosLabels.length > 0 &&
      t('csv.preview.unknownPos', {
        count: unknownPosLabels.length,
        labels: sampleLabels.map(formatExcerpt).join('、'),
      }),
    invalidStarsCount > 0 && t('csv.preview.invalidStars', { count: invalidStarsCount }),
    duplicateCount > 0 && t('csv.preview.duplicateHint'),
  ].filter(Boolean);

  return (
    <>
      <View className="flex-row gap-2">
        {tiles.map(({ name, accent, count }) => (
          <ResultTile
            key={name}
            accent={accent}
            label={t(`csv.preview.${name}`)}
            value={t('common.number', { count })}
          />
        ))}
      </View>
      {errors.some((error) => error.code === 'lostCharacters') && (
        <Banner tone="warning" message={t('csv.preview.lostCharacterHint')} />
      )}
      {notices.length > 0 && <Banner message={notices.join('\n')} />}
    </>
  );
}
