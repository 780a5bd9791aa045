import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { startPractice, type PracticeRequest } from '../../services/practice/start-practice';
import { setPracticeRun } from '../../stores/practice-store';
import { showToast } from '../../stores/toast-store';
import { useLibrary } from '../useLibrary';

/** Starts the practice that `buildRequest` describes, and opens it with `navigationAction`. */
export function useStartPractice<Variables = void>(
  buildRequest: (variables: Variables) => PracticeRequest | Promise<PracticeRequest>,
  navigationAction: 'push' | 'replace' = 'push',
) {
  const { t } = useTranslation();
  const library = useLibrary();
  const navigation = useNavigation();

  async function openPractice(variables: Variables) {
    const request = await buildRequest(variables);
    const run = await startPractice(library, request);
    // The first tap of a double tap has already opened the session.
    if (!navigation.isFocused()) return;
    if (!run) return showToast({ tone: 'info', message: t('practice.start.noWords') });

    if (run.session.mode !== request.mode) {
      showToast({ tone: 'info', message: t('practice.start.modeChanged') });
    }
    setPracticeRun(run);
    navigation.dispatch(StackActions[navigationAction]('PracticeSession'));
  }

  return useMutation({
    mutationFn: openPractice,
    meta: { errorMessage: t('practice.start.failed') },
  });
}
