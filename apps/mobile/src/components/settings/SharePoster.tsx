import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { LearningProgress } from '../../models/settings/learning-progress';
import { useTheme } from '../../theme/ThemeProvider';
import { buildCanvasTextProps, toPoints } from '../image-export/canvas-units';
import { Gradient } from '../ui/Gradient';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

const FEATURES = ['textbooks', 'practice', 'reminders'] as const;

function FeatureBadges() {
  const { t } = useTranslation();
  return FEATURES.map((feature) => (
    <View
      key={feature}
      className="rounded-full bg-primary-border"
      style={{ paddingHorizontal: toPoints(40), paddingVertical: toPoints(18) }}
    >
      <Text {...buildCanvasTextProps(44)} color="header-foreground">
        {t(`settings.share.features.${feature}`)}
      </Text>
    </View>
  ));
}

function ProgressFigures({ progress }: { progress: LearningProgress }) {
  const { t } = useTranslation();
  return (['wordCount', 'dayCount'] as const).map((field) => (
    <View key={field} className="items-center" style={{ paddingHorizontal: toPoints(48) }}>
      <Text {...buildCanvasTextProps(104)} isBold color="header-foreground">
        {t('common.number', { count: progress[field] })}
      </Text>
      <Text {...buildCanvasTextProps(42)} color="header-foreground">
        {t(`settings.share.${field}Unit`)}
      </Text>
    </View>
  ));
}

/** Its padding is the quiet zone of four modules that a QR code needs. */
function DownloadPanel({ storeUrl }: { storeUrl: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      className="flex-row items-center justify-between self-stretch bg-surface"
      style={{ padding: toPoints(44), paddingLeft: toPoints(60), borderRadius: toPoints(60) }}
    >
      <View style={{ gap: toPoints(8) }}>
        <Text {...buildCanvasTextProps(60)} isBold>
          {t('settings.share.invitation')}
        </Text>
        <Text {...buildCanvasTextProps(44)} color="muted">
          {t('settings.share.scanHint')}
        </Text>
      </View>
      <QRCode value={storeUrl} size={toPoints(270)} color={colors.foreground} />
    </View>
  );
}

interface SharePosterProps {
  storeUrl: string;
  /** Without it, the poster lists the app's features. */
  progress: LearningProgress | undefined;
}

/** The poster that recommends the app, for an `ImageCanvas`. */
export function SharePoster({ storeUrl, progress }: SharePosterProps) {
  const { t } = useTranslation();
  return (
    <View
      className="flex-1 items-center overflow-hidden"
      style={{ padding: toPoints(56), paddingTop: toPoints(100) }}
    >
      <Gradient name="header" />
      <View
        className="absolute rounded-full bg-header-control opacity-50"
        style={{
          width: toPoints(640),
          height: toPoints(640),
          top: toPoints(-260),
          right: toPoints(-260),
        }}
      />
      <View
        className="bg-surface"
        style={{ padding: toPoints(30), borderRadius: toPoints(72), marginBottom: toPoints(32) }}
      >
        <Logo size={toPoints(220)} />
      </View>
      <Text {...buildCanvasTextProps(96)} isBold color="header-foreground">
        {t('common.appName')}
      </Text>
      <Text {...buildCanvasTextProps(50)} color="header-foreground">
        {t('settings.tagline')}
      </Text>
      <View className="flex-1 flex-row items-center" style={{ gap: toPoints(24) }}>
        {progress ? <ProgressFigures progress={progress} /> : <FeatureBadges />}
      </View>
      <DownloadPanel storeUrl={storeUrl} />
    </View>
  );
}
