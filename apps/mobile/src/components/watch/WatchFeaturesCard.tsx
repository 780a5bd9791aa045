import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { RowLabel } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const FEATURES = [
  { name: 'sync', icon: 'sync', accent: 'teal' },
  { name: 'wordbooks', icon: 'library', accent: 'blue' },
  { name: 'detail', icon: 'star', accent: 'amber' },
] as const;

export function WatchFeaturesCard() {
  const { t } = useTranslation();
  return (
    <Card padding="rows">
      <RowGroup>
        {FEATURES.map(({ name, ...tileProps }) => (
          <View key={name} className="py-1.5">
            <RowLabel
              {...tileProps}
              label={t(`watch.features.${name}.label`)}
              description={t(`watch.features.${name}.description`)}
            />
          </View>
        ))}
      </RowGroup>
    </Card>
  );
}
