import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { StackScreenProps } from '../../models/navigation';
import { canCloseRoutes } from '../../models/reminder/closable-routes';
import { reminderTargetSchema } from '../../models/reminder/reminder';
import { isFormDialogOpen, resolveConfirmation } from '../../stores/dialog-store';
import { showToast } from '../../stores/toast-store';
import { useServices } from '../useServices';

/** Opens the target of a tapped notification, without closing a screen that has work in progress. */
export function useReminderTaps(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const sheets = useBottomSheetModal();

  /** Sheets and the confirmation render above the navigator, so they would cover the target. */
  function dismissOverlays() {
    Keyboard.dismiss();
    sheets.dismissAll();
    resolveConfirmation(false);
  }

  function openWord(wordId: string) {
    dismissOverlays();
    navigation.push('WordDetail', { wordId });
  }

  function openPracticeSetup(wordbookId: string | null) {
    dismissOverlays();
    navigation.popTo('Tabs', { screen: 'PracticeSetup', params: { wordbookId } });
  }

  /** Practice Setup is a tab, so opening it closes every screen above the tabs. */
  function handleDailyTap(wordbookId: string | null) {
    const routeNames = navigation.getState().routes.map((route) => route.name);
    if (routeNames.includes('PracticeSession')) {
      showToast({ tone: 'info', message: t('reminder.tap.alreadyPracticing') });
    } else if (canCloseRoutes(routeNames) && !isFormDialogOpen()) {
      openPracticeSetup(wordbookId);
    } else {
      showToast({
        tone: 'info',
        message: t('reminder.tap.workInProgress'),
        action: {
          label: t('reminder.tap.practiceNow'),
          onPress: () => openPracticeSetup(wordbookId),
        },
      });
    }
  }

  const handleTap = useEffectEvent((data: unknown) => {
    const target = reminderTargetSchema.safeParse(data).data;
    if (target?.kind === 'interval') openWord(target.wordId);
    if (target?.kind === 'daily') handleDailyTap(target.wordbookId ?? null);
  });

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);
}
