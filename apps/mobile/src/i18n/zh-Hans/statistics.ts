export const statistics = {
  period: '最近 7 天',
  emptyTitle: '还没有练习记录',
  emptyMessage: '练习之后，这里会显示每天的正确率\n和最常答错的单词。',
  openPractice: '去练习',
  tiles: {
    streak: '连续练习',
    streakValue: '{{count, number}} 天',
    answerCount: '答题数',
  },
  chart: {
    title: '每日正确率',
    weekdays: ['日', '一', '二', '三', '四', '五', '六'],
    barLabel:
      '{{date}}，正确率 {{percentage}}，{{attemptCount, number}} 题答对 {{correctCount, number}} 题',
    emptyBarLabel: '{{date}}，没有练习',
    emptyMessage: '这 7 天还没有练习',
  },
  wrongWords: {
    title: '最常答错',
    wrongCount: '累计错 {{count, number}} 次',
    expand: '展开',
    practice: '练习这 {{count, number}} 个单词',
  },
  history: {
    title: '练习记录',
    partial: '未完成',
    score: '{{answeredCount, number}} 题答对 {{correctCount, number}} 题',
  },
  answers: {
    title: '答题明细',
    partialMessage: '未完成：计划 {{plannedCount, number}} 题，答了 {{answeredCount, number}} 题。',
    wrongOnly: '只看答错',
    deletedWord: '单词已删除',
    notFoundTitle: '这条练习记录已经不在了',
  },
} as const;
