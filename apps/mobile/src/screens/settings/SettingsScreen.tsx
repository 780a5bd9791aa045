import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/layouts/TabScreen';
import { ReminderSettingsCard } from '../../components/reminder/ReminderSettingsCard';
import { DataSettingsCard } from '../../components/settings/DataSettingsCard';
import { GeneralSettingsCard } from '../../components/settings/GeneralSettingsCard';
import { PracticeSettingsCard } from '../../components/settings/PracticeSettingsCard';
import { ShareAppCard } from '../../components/settings/ShareAppCard';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useSendFeedback } from '../../hooks/settings/useSendFeedback';
import { useServices } from '../../hooks/useServices';
import type { TabScreenProps } from '../../models/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { config } = useServices();
  const sendFeedback = useSendFeedback();

  return (
    <TabScreen
      title={t('common.tabs.Settings')}
      subtitle={`${t('common.appName')} ${config.appVersion}`}
    >
      <ShareAppCard />
      <GeneralSettingsCard />
      <ReminderSettingsCard />
      <PracticeSettingsCard />
      <DataSettingsCard />
      <Card padding="rows">
        <RowGroup>
          <ListRow icon="mail" label={t('settings.feedback.title')} onPress={sendFeedback} />
          <ListRow
            icon="information-circle"
            accent="blue"
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Card>
    </TabScreen>
  );
}
