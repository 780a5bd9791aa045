import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import type { VolumeSummary } from '../../models/textbook/textbook';
import { LIGHT_COLORS, type Accent } from '../../theme/colors';
import { Text } from '../ui/Text';
import { CoverMotif } from './CoverMotif';

const COVER_ACCENTS: Record<string, Accent> = {
  'biaori-elementary-1': 'blue',
  'biaori-elementary-2': 'blue',
  'biaori-intermediate-1': 'violet',
  'biaori-intermediate-2': 'violet',
  'minna-elementary-1': 'rose',
  'minna-elementary-2': 'rose',
  'jlpt-n5': 'green',
  'jlpt-n3': 'blue',
  'jlpt-n2': 'violet',
  'jlpt-n1': 'amber',
};

const MOTIF_COLOR = LIGHT_COLORS['header-foreground'];

/** Decorative, with the same colours in both themes. The control around it carries the label. */
export function VolumeCover({ volume, width }: { volume: VolumeSummary; width: number }) {
  const coverColor = LIGHT_COLORS[COVER_ACCENTS[volume.id] ?? 'teal'];
  const scale = width / 60;
  const height = 80 * scale;

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-l rounded-r-xl"
      style={{ width, height, backgroundColor: coverColor }}
    >
      <Svg width={width} height={height} viewBox="0 0 60 80" style={StyleSheet.absoluteFill}>
        <G fill={MOTIF_COLOR} stroke={MOTIF_COLOR} strokeWidth={0} opacity={0.4}>
          <CoverMotif seriesId={volume.seriesId} coverColor={coverColor} />
        </G>
        <Rect width={7} height={80} fill={coverColor} />
        <Rect width={7} height={80} fill={LIGHT_COLORS.foreground} opacity={0.25} />
      </Svg>
      <Text
        isBold
        allowFontScaling={false}
        color="header-foreground"
        numberOfLines={1}
        className="text-center"
        style={{
          marginLeft: 7 * scale,
          marginTop: 15 * scale,
          fontSize: 14 * scale,
          lineHeight: 20 * scale,
        }}
      >
        {volume.name}
      </Text>
    </View>
  );
}
