import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../ui/Button';

export function OpenPracticeButton({ size }: Pick<ButtonProps, 'size'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      size={size}
      icon="flash"
      label={t('statistics.openPractice')}
      onPress={() => navigation.navigate('Tabs', { screen: 'PracticeSetup' })}
    />
  );
}
