import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../stores/settings-store';
import { Button } from '../ui/Button';
import { ListRow, type RowLabelProps } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface TimeRowProps extends RowLabelProps {
  /** "HH:mm". */
  time: string;
  /** Shown in place of `time`. */
  displayValue?: string;
  onChange: (time: string) => void;
}

/** A row that opens the system's time picker. */
export function TimeRow({ time, displayValue = time, onChange, ...labelProps }: TimeRowProps) {
  const { t } = useTranslation();
  const { timePicker } = useServices();
  const locale = useLocale();
  const sheet = useDisclosure();
  const [draftTime, setDraftTime] = useState(time);

  async function openPicker() {
    if (timePicker.presentation === 'inline') {
      setDraftTime(time);
      return sheet.open();
    }
    const pickedTime = await timePicker.pickTime(time);
    if (pickedTime !== null) onChange(pickedTime);
  }

  function confirmDraft() {
    sheet.close();
    onChange(draftTime);
  }

  return (
    <>
      <ListRow {...labelProps} value={displayValue} onPress={openPicker} />
      {timePicker.presentation === 'inline' && (
        <Sheet {...sheet.props} title={labelProps.label} isContentDraggable={false}>
          <View className="items-center pb-4">
            <timePicker.TimeWheel time={draftTime} locale={locale} onChange={setDraftTime} />
          </View>
          <Button label={t('common.done')} onPress={confirmDraft} />
        </Sheet>
      )}
    </>
  );
}
