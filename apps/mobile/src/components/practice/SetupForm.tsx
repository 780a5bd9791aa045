import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { SetupChanges } from '../../hooks/practice/usePracticeSetup';
import { CHOICE_MODES, isChoiceMode } from '../../models/practice/practice-session';
import { EMPTY_FILTERS, type PracticeSetup } from '../../models/practice/practice-setup';
import { useTabBarClearance } from '../layouts/TabBar';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FilterRows } from './FilterRows';
import { ModePicker } from './ModePicker';
import { ReviewCard } from './ReviewCard';
import { RoundCountRow } from './RoundCountRow';
import { StartBar } from './StartBar';

interface SetupFormProps {
  setup: PracticeSetup;
  onChange: (changes: SetupChanges) => void;
}

/** The choices scroll, and Start stays above the tab bar. */
export function SetupForm({ setup, onChange }: SetupFormProps) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const directionOptions = CHOICE_MODES.map((mode) => ({
    value: mode,
    label: t(`practice.setup.directions.${mode}`),
  }));

  return (
    <View className="flex-1" style={{ paddingBottom }}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="gap-2.5">
        <ReviewCard setup={setup} />
        <ModePicker
          value={setup.mode}
          choiceMode={setup.choiceMode}
          onChange={(mode) => onChange({ mode })}
        />
        <Card padding="none" className="px-4">
          {isChoiceMode(setup.mode) && (
            <View className="pt-2">
              <SegmentedControl
                label={t('practice.setup.direction')}
                options={directionOptions}
                value={setup.mode}
                onChange={(mode) => onChange({ mode, choiceMode: mode })}
              />
            </View>
          )}
          <FilterRows filters={setup.filters} onChange={(filters) => onChange({ filters })} />
          <RoundCountRow
            value={setup.roundCount}
            onChange={(roundCount) => onChange({ roundCount })}
          />
        </Card>
      </ScrollView>
      <StartBar setup={setup} onClearFilters={() => onChange({ filters: EMPTY_FILTERS })} />
    </View>
  );
}
