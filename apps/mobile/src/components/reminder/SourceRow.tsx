import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  REMINDER_FIELDS,
  type ReminderKind,
  type ReminderSource,
} from '../../models/reminder/reminder';
import { ListRow } from '../ui/ListRow';
import { WordbookPicker } from '../wordbook/WordbookPicker';

/** Chooses the wordbook of a reminder. `source` is undefined while loading. */
export function SourceRow({ kind, source }: { kind: ReminderKind; source?: ReminderSource }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const picker = useDisclosure();

  function selectWordbook(wordbookId: string | null) {
    updateSettings({ [REMINDER_FIELDS[kind].wordbookId]: wordbookId });
  }

  return (
    <>
      <ListRow
        icon="albums"
        accent="blue"
        label={t('reminder.source')}
        description={source && t('wordbook.wordCount', { count: source.wordCount })}
        value={source?.name}
        onPress={picker.open}
      />
      <WordbookPicker
        {...picker.props}
        title={t('reminder.source')}
        selectedIds={source?.wordbookId ? [source.wordbookId] : []}
        leadingOption={{
          icon: 'albums',
          label: t('wordbook.allWords'),
          isChecked: source?.wordbookId === null,
          onPress: () => selectWordbook(null),
        }}
        onSelect={(wordbook) => selectWordbook(wordbook.id)}
      />
    </>
  );
}
