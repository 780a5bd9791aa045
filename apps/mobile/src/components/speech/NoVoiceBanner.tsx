import { useTranslation } from 'react-i18next';

import { usePronunciation } from '../../hooks/settings/usePronunciation';
import { Banner } from '../ui/Banner';

export function NoVoiceBanner() {
  const { t } = useTranslation();
  const { explainVoiceInstallation } = usePronunciation();
  return (
    <Banner
      tone="warning"
      message={t('speech.noVoiceTitle')}
      action={{ label: t('speech.howToInstall'), onPress: explainVoiceInstallation }}
    />
  );
}
