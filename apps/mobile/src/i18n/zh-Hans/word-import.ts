export const wordImport = {
  target: '导入到',
  newTarget: '新建「{{name}}」',
  start: '导入 {{count, number}} 个单词',
  nothingSelected: '请选择要导入的单词',
  inProgress: '正在导入',
  navigationBlocked: '正在导入，完成后就可以离开。',
  failed: '导入没有完成，词库没有改动。请确认手机还有存储空间后重试。',
  report: {
    title: '导入完成',
    summary: '新增 {{addedCount, number}} 个，跳过 {{skippedCount, number}} 个重复',
    added: '新增',
    skipped: '重复跳过',
    target: '已加入「{{name}}」',
    skippedNotice: '重复的单词也在这个单词本里，原有的释义、星级和练习记录不变。',
    practice: '练习这个单词本',
    open: '打开单词本',
  },
} as const;
