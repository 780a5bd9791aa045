import { View } from 'react-native';

import { STAR_LEVELS, type Stars } from '../../models/word/word';
import { Icon } from '../ui/Icon';

/** Small read-only stars. The row around them carries the label. */
export function StarIndicator({ stars }: { stars: Stars }) {
  return (
    <View className="flex-row gap-px">
      {STAR_LEVELS.map((level) => (
        <Icon key={level} name="star" size={14} color={level <= stars ? 'star' : 'inactive'} />
      ))}
    </View>
  );
}
