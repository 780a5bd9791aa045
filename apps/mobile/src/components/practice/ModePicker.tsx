import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  isChoiceMode,
  type ChoiceMode,
  type PracticeMode,
} from '../../models/practice/practice-session';
import { SHADOWS } from '../../theme/theme';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { PRACTICE_MODE_ICONS } from './practice-mode-icons';

interface ModePickerProps {
  value: PracticeMode;
  /** The direction that the middle tile selects. */
  choiceMode: ChoiceMode;
  onChange: (mode: PracticeMode) => void;
}

/** Three tiles. Both directions of mode B share the middle one. */
export function ModePicker({ value, choiceMode, onChange }: ModePickerProps) {
  const { t } = useTranslation();
  const modes: PracticeMode[] = ['A', isChoiceMode(value) ? value : choiceMode, 'C'];

  return (
    <View role="radiogroup" aria-label={t('practice.setup.mode')} className="flex-row gap-2.5">
      {modes.map((mode) => {
        const label = t(
          isChoiceMode(mode) ? 'practice.setup.multipleChoice' : `practice.modes.${mode}`,
        );
        return (
          <Pressable
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={mode === value}
            onPress={() => onChange(mode)}
            className={cx(
              'flex-1 items-center gap-1 rounded-row border-2 px-1 pb-1.5 pt-2 active:opacity-70',
              mode === value ? 'border-primary bg-primary-subtle' : 'border-surface bg-surface',
            )}
            style={SHADOWS.card}
          >
            <IconTile {...PRACTICE_MODE_ICONS[mode]} size={40} />
            <Text isBold numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
