import type { TFunction } from 'i18next';

import { getWrittenForm, type Word } from '../word/word';
import type { Reminder, ReminderSettings, ReminderSource } from './reminder';
import { getNextDailyTrigger, listIntervalTriggers } from './trigger-times';

/** iOS keeps this many pending notifications per app. A repeating one counts once. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export type ReminderWord = Pick<Word, 'id' | 'kana' | 'kanji' | 'meaning'>;

/** A trigger time, and the index in the source of the word that it shows. */
interface WordSlot {
  triggerAt: number;
  wordIndex: number;
}

export function buildDailyReminder(
  { dailyTime }: ReminderSettings,
  { wordbookId, name }: ReminderSource,
  now: number,
  t: TFunction,
): Reminder {
  return {
    id: 'daily',
    title: t('reminder.daily.notificationTitle'),
    body: t('reminder.daily.notificationBody', { name }),
    target: wordbookId === null ? { kind: 'daily' } : { kind: 'daily', wordbookId },
    triggerAt: getNextDailyTrigger(dailyTime, now),
    repeatTime: dailyTime,
  };
}

/** A slot's word depends on its time and not on `now`, so a rebuild continues the sequence. */
export function listWordSlots(
  settings: ReminderSettings,
  wordCount: number,
  now: number,
): WordSlot[] {
  if (wordCount === 0) return [];
  const slotCount = MAX_PENDING_NOTIFICATIONS - (settings.dailyReminderOn ? 1 : 0);
  return listIntervalTriggers(settings, now, slotCount).map(({ triggerAt, intervalNumber }) => ({
    triggerAt,
    wordIndex: intervalNumber % wordCount,
  }));
}

/** Gives "食べる (たべる) — 吃", or "コンビニ — 便利店" for a word that is written in kana. */
function formatWordText(word: ReminderWord): string {
  const writtenForm = getWrittenForm(word);
  const reading = writtenForm === word.kana ? '' : ` (${word.kana})`;
  return `${writtenForm}${reading} — ${word.meaning}`;
}

/** Skips a slot whose word is missing from `wordsByIndex`, as after a concurrent deletion. */
export function buildIntervalReminders(
  slots: readonly WordSlot[],
  wordsByIndex: ReadonlyMap<number, ReminderWord>,
  t: TFunction,
): Reminder[] {
  const entries = slots.flatMap(({ triggerAt, wordIndex }) => {
    const word = wordsByIndex.get(wordIndex);
    return word ? [{ triggerAt, word }] : [];
  });
  const title = t('reminder.interval.notificationTitle');

  return entries.map(({ triggerAt, word }, index) => {
    const lines = [formatWordText(word)];
    if (index === entries.length - 1) lines.push(t('reminder.interval.lastNotificationLine'));
    return {
      id: `interval-${triggerAt}`,
      title,
      body: lines.join('\n'),
      target: { kind: 'interval', wordId: word.id },
      triggerAt,
      repeatTime: null,
    };
  });
}
