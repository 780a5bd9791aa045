import { useTranslation } from 'react-i18next';

import type { WordImport } from '../../hooks/word-import/useWordImport';
import type { NewWord } from '../../models/word/word';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { ImportTargetField, type ImportTargetFieldProps } from './ImportTargetField';

interface ImportBarProps extends ImportTargetFieldProps {
  wordImport: WordImport;
  words: readonly NewWord[];
  /** The button's label. By default it counts `words`. */
  label?: string;
}

/** The `footer` of an import screen, for `footerVariant="raised"`. */
export function ImportBar({ wordImport, words, label, ...targetProps }: ImportBarProps) {
  const { t } = useTranslation();
  const { startImport, isPending, isError, progressRatio } = wordImport;
  const isEmpty = words.length === 0;
  const defaultLabel = isEmpty
    ? t('wordImport.nothingSelected')
    : t('wordImport.start', { count: words.length });

  return (
    <>
      {isError && <Banner tone="error" message={t('wordImport.failed')} />}
      <ImportTargetField {...targetProps} isDisabled={isPending} />
      {isPending && <ProgressBar label={t('wordImport.inProgress')} ratio={progressRatio} />}
      <Button
        label={isPending ? t('wordImport.inProgress') : (label ?? defaultLabel)}
        isDisabled={isEmpty}
        isLoading={isPending}
        onPress={() => startImport({ words, target: targetProps.target })}
      />
    </>
  );
}
