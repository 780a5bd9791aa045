import type { Translation } from '../translation';

export const statistics: Translation<'statistics'> = {
  period: '最近 7 天',
  emptyTitle: '還沒有練習紀錄',
  emptyMessage: '練習之後，這裡會顯示每天的正確率\n和最常答錯的單字。',
  openPractice: '去練習',
  tiles: {
    streak: '連續練習',
    streakValue: '{{count, number}} 天',
    answerCount: '答題數',
  },
  chart: {
    title: '每日正確率',
    weekdays: ['日', '一', '二', '三', '四', '五', '六'],
    barLabel:
      '{{date}}，正確率 {{percentage}}，{{attemptCount, number}} 題答對 {{correctCount, number}} 題',
    emptyBarLabel: '{{date}}，沒有練習',
    emptyMessage: '這 7 天還沒有練習',
  },
  wrongWords: {
    title: '最常答錯',
    wrongCount: '共答錯 {{count, number}} 次',
    expand: '展開',
    practice: '練習這 {{count, number}} 個單字',
  },
  history: {
    title: '練習紀錄',
    partial: '未完成',
    score: '{{answeredCount, number}} 題答對 {{correctCount, number}} 題',
  },
  answers: {
    title: '答題明細',
    partialMessage: '未完成：預計 {{plannedCount, number}} 題，答了 {{answeredCount, number}} 題。',
    wrongOnly: '只看答錯',
    deletedWord: '單字已刪除',
    notFoundTitle: '這筆練習紀錄已經不在了',
  },
};
