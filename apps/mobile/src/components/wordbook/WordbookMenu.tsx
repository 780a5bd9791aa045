import { useTranslation } from 'react-i18next';

import { useCsvExport } from '../../hooks/csv/useCsvExport';
import { useDisclosure, type DisclosureProps } from '../../hooks/useDisclosure';
import { useWordbookRemoval } from '../../hooks/wordbook/useWordbookMutations';
import type { WordbookSummary } from '../../models/wordbook/wordbook';
import { ActionSheet } from '../ui/ActionSheet';
import { WordbookFormDialog } from './WordbookFormDialog';
import { WordbookPicker } from './WordbookPicker';

interface WordbookMenuProps extends DisclosureProps {
  wordbook: WordbookSummary;
  /** Called after the wordbook has been deleted or merged into another. */
  onRemoved?: () => void;
}

export function WordbookMenu({ wordbook, onRemoved, ...sheetProps }: WordbookMenuProps) {
  const { t } = useTranslation();
  const { confirmDeletion, confirmMerge } = useWordbookRemoval(wordbook, onRemoved);
  const exportWords = useCsvExport();
  const formDialog = useDisclosure();
  const mergePicker = useDisclosure();

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={wordbook.name}
        actions={[
          { icon: 'create', label: t('wordbook.menu.edit'), onPress: formDialog.open },
          {
            icon: 'git-merge',
            accent: 'blue',
            label: t('wordbook.menu.merge'),
            onPress: mergePicker.open,
          },
          {
            icon: 'document-text',
            accent: 'green',
            label: t('wordbook.menu.export'),
            onPress: () => exportWords(wordbook),
          },
          {
            icon: 'trash',
            accent: 'rose',
            labelColor: 'danger',
            label: t('wordbook.menu.delete'),
            onPress: confirmDeletion,
          },
        ]}
      />
      <WordbookFormDialog {...formDialog.props} wordbook={wordbook} />
      <WordbookPicker
        {...mergePicker.props}
        title={t('wordbook.menu.merge')}
        excludedId={wordbook.id}
        onSelect={confirmMerge}
      />
    </>
  );
}
