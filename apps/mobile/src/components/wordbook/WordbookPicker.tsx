import { useTranslation } from 'react-i18next';

import { useDisclosure, type DisclosureProps } from '../../hooks/useDisclosure';
import { useWordbookOverview } from '../../hooks/wordbook/useWordbookQueries';
import type { Wordbook } from '../../models/wordbook/wordbook';
import { ListRow } from '../ui/ListRow';
import { OptionRow, type OptionRowProps } from '../ui/OptionRow';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { getWordbookIcon } from './wordbook-icon';
import { WordbookFormDialog } from './WordbookFormDialog';

interface WordbookPickerProps extends DisclosureProps {
  title: string;
  /** Called with the wordbook that was tapped or has just been created. */
  onSelect: (wordbook: Wordbook) => void;
  selectedIds?: readonly string[];
  /** Keeps the sheet open after a choice; `onSelect` then toggles the wordbook. */
  isMultiple?: boolean;
  excludedId?: string;
  /** A first row that is not a stored wordbook, such as "All words". */
  leadingOption?: Omit<OptionRowProps, 'role'>;
}

/** The one sheet for choosing wordbooks. It can also create one. */
export function WordbookPicker({
  onSelect,
  selectedIds = [],
  isMultiple = false,
  excludedId,
  leadingOption,
  ...sheetProps
}: WordbookPickerProps) {
  const { t } = useTranslation();
  const overviewQuery = useWordbookOverview();
  const formDialog = useDisclosure();
  const wordbooks = overviewQuery.data?.wordbooks.filter(({ id }) => id !== excludedId);
  const role = isMultiple ? 'checkbox' : 'radio';

  function applyChoice(onChoice: () => void) {
    if (!isMultiple) sheetProps.onClose();
    onChoice();
  }

  return (
    <>
      <Sheet {...sheetProps} hasDoneButton={isMultiple}>
        <RowGroup>
          <ListRow
            icon="add"
            label={t('wordbook.form.createTitle')}
            labelColor="primary"
            onPress={formDialog.open}
          />
          {leadingOption && (
            <OptionRow
              {...leadingOption}
              role={role}
              onPress={() => applyChoice(leadingOption.onPress)}
            />
          )}
          {!wordbooks && <QueryFallback query={overviewQuery} />}
          {wordbooks?.map((wordbook) => (
            <OptionRow
              key={wordbook.id}
              role={role}
              icon={getWordbookIcon(wordbook)}
              accent={wordbook.color}
              label={wordbook.name}
              detail={
                <Text size="caption" color="muted">
                  {t('wordbook.wordCount', { count: wordbook.wordCount })}
                </Text>
              }
              isChecked={selectedIds.includes(wordbook.id)}
              onPress={() => applyChoice(() => onSelect(wordbook))}
            />
          ))}
        </RowGroup>
      </Sheet>
      <WordbookFormDialog
        {...formDialog.props}
        onSaved={(wordbook) => applyChoice(() => onSelect(wordbook))}
      />
    </>
  );
}
