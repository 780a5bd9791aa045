import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { useSettingsStore } from '../../stores/settings-store';
import { Card } from '../ui/Card';
import { ControlRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Switch } from '../ui/Switch';

const SWITCHES = [
  { name: 'autoPlay', field: 'autoPlayOn', icon: 'play', accent: 'green' },
  { name: 'recallKana', field: 'recallKanaOn', icon: 'eye', accent: 'teal' },
  { name: 'haptics', field: 'hapticsOn', icon: 'pulse', accent: 'violet' },
] as const;

export function PracticeSettingsCard() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();

  return (
    <Card padding="rows">
      <RowGroup>
        {SWITCHES.map(({ name, field, ...iconProps }) => (
          <ControlRow
            key={name}
            {...iconProps}
            label={t(`settings.${name}`)}
            description={t(`settings.${name}Description`)}
          >
            <Switch
              label={t(`settings.${name}`)}
              isOn={settings[field]}
              onChange={(isOn) => updateSettings({ [field]: isOn })}
            />
          </ControlRow>
        ))}
      </RowGroup>
    </Card>
  );
}
