import { getSpokenText } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';

import { usePronunciation } from '../../hooks/settings/usePronunciation';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

/** Speaks `text`, which is a word's kana or a sentence. */
export function SpeakButton({
  text,
  variant = 'plain',
}: { text: string } & Pick<IconButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const { speakText } = usePronunciation();
  return (
    <IconButton
      variant={variant}
      icon={variant === 'plain' ? 'volume-medium-outline' : 'volume-high'}
      iconColor="primary"
      label={t('speech.speakText', { text })}
      onPress={() => speakText(getSpokenText(text))}
    />
  );
}
