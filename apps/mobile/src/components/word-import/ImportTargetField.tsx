import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useWordbooks } from '../../hooks/wordbook/useWordbookQueries';
import type { ImportTarget } from '../../models/word-import/word-import';
import { buildWordbookNameKey } from '../../models/wordbook/wordbook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FieldLabel } from '../ui/TextField';
import { getWordbookIcon } from '../wordbook/wordbook-icon';
import { WordbookPicker } from '../wordbook/WordbookPicker';

export interface ImportTargetFieldProps {
  target: ImportTarget;
  /** Offered as a new wordbook unless one has its name, which must be a valid wordbook name. */
  defaultTarget: ImportTarget;
  onTargetChange: (target: ImportTarget) => void;
}

export function ImportTargetField({
  target,
  defaultTarget,
  onTargetChange,
  isDisabled,
}: ImportTargetFieldProps & { isDisabled: boolean }) {
  const { t } = useTranslation();
  const wordbooks = useWordbooks();
  const picker = useDisclosure();

  function findWordbook({ name }: ImportTarget) {
    const nameKey = buildWordbookNameKey(name);
    return wordbooks?.find((wordbook) => buildWordbookNameKey(wordbook.name) === nameKey);
  }

  const targetWordbook = findWordbook(target);
  const isNewWordbook = wordbooks !== undefined && targetWordbook === undefined;
  const targetLabel = isNewWordbook
    ? t('wordImport.newTarget', { name: target.name })
    : (targetWordbook ?? target).name;
  const newWordbookOption = {
    icon: getWordbookIcon(defaultTarget),
    label: t('wordImport.newTarget', { name: defaultTarget.name }),
    isChecked: isNewWordbook,
    onPress: () => onTargetChange(defaultTarget),
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('wordImport.target')}
        aria-valuetext={targetLabel}
        disabled={isDisabled}
        onPress={picker.open}
        className="-my-1.5 min-h-11 flex-row items-center gap-2 px-1 active:opacity-60"
      >
        <FieldLabel label={t('wordImport.target')} />
        <Text isBold numberOfLines={1} className="flex-1 text-right">
          {targetLabel}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Pressable>
      <WordbookPicker
        {...picker.props}
        title={t('wordImport.target')}
        selectedIds={targetWordbook && [targetWordbook.id]}
        leadingOption={findWordbook(defaultTarget) ? undefined : newWordbookOption}
        onSelect={({ name, isTextbook }) => onTargetChange({ name, isTextbook })}
      />
    </>
  );
}
