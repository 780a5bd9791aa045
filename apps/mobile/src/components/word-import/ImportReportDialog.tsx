import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackParamList } from '../../models/navigation';
import type { ImportReport } from '../../models/word-import/word-import';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { RowLabel } from '../ui/ListRow';
import { ResultTile } from '../ui/ResultTile';
import { TextButton } from '../ui/TextButton';
import { getWordbookIcon } from '../wordbook/wordbook-icon';

interface ImportReportDialogProps {
  /** The dialog is closed while this is undefined. */
  report: ImportReport | undefined;
  /** Called by "Done" and Android's back button. The other two buttons remove the screen. */
  onClose: () => void;
}

export function ImportReportDialog({ report, onClose }: ImportReportDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  if (!report) return null;

  const { wordbook, addedCount, skippedCount } = report;
  const params = { wordbookId: wordbook.id };

  function openWordbook() {
    navigation.popToTop();
    navigation.navigate('Wordbook', params);
  }

  return (
    <Dialog
      isOpen
      title={t('wordImport.report.title')}
      message={t('wordImport.report.summary', { addedCount, skippedCount })}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <ResultTile
          accent="green"
          label={t('wordImport.report.added')}
          value={t('common.number', { count: addedCount })}
        />
        <ResultTile
          accent="amber"
          label={t('wordImport.report.skipped')}
          value={t('common.number', { count: skippedCount })}
        />
      </View>
      <View className="flex-row rounded-control bg-background px-3 py-2">
        <RowLabel
          icon={getWordbookIcon(wordbook)}
          accent={wordbook.color}
          label={t('wordImport.report.target', { name: wordbook.name })}
          description={skippedCount > 0 ? t('wordImport.report.skippedNotice') : undefined}
        />
      </View>
      <View className="-mb-2 gap-2">
        <Button
          icon="flash"
          label={t('wordImport.report.practice')}
          onPress={() => navigation.popTo('Tabs', { screen: 'PracticeSetup', params })}
        />
        <Button
          variant="secondary"
          icon="albums-outline"
          label={t('wordImport.report.open')}
          onPress={openWordbook}
        />
        <TextButton label={t('common.done')} onPress={onClose} />
      </View>
    </Dialog>
  );
}
