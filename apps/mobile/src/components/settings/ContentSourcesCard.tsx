import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenUrl } from '../../hooks/settings/useOpenUrl';
import { CONTENT_LICENSE, CONTENT_SOURCE_URLS } from '../../models/settings/credits';
import { Card, CardTitle } from '../ui/Card';
import { RowGroup } from '../ui/RowGroup';
import { TextButton } from '../ui/TextButton';
import { AboutParagraph } from './AboutParagraph';

const CONTENT_SOURCES = ['meanings', 'textbooks', 'jlpt', 'wiktionary'] as const;

/** The links to the source and to the licence that CC BY-SA requires. */
function AttributionLinks({ source }: { source: keyof typeof CONTENT_SOURCE_URLS }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const sourceLink = {
    name: t(`settings.about.sources.${source}.link`),
    url: CONTENT_SOURCE_URLS[source],
  };
  return (
    <View className="-mx-1 -mb-2 flex-row flex-wrap gap-x-3">
      {[sourceLink, CONTENT_LICENSE].map(({ name, url }) => (
        <TextButton
          key={url}
          label={name}
          trailingIcon="open-outline"
          onPress={() => openUrl(url)}
        />
      ))}
    </View>
  );
}

export function ContentSourcesCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle title={t('settings.about.sources.title')} />
      <View className="gap-3">
        <RowGroup>
          {CONTENT_SOURCES.map((source) => (
            <AboutParagraph
              key={source}
              title={t(`settings.about.sources.${source}.title`)}
              detail={t(`settings.about.sources.${source}.detail`)}
            >
              {(source === 'jlpt' || source === 'wiktionary') && (
                <AttributionLinks source={source} />
              )}
            </AboutParagraph>
          ))}
        </RowGroup>
      </View>
    </Card>
  );
}
