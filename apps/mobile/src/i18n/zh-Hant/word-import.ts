import type { Translation } from '../translation';

export const wordImport: Translation<'wordImport'> = {
  target: '匯入到',
  newTarget: '新增「{{name}}」',
  start: '匯入 {{count, number}} 個單字',
  nothingSelected: '請選擇要匯入的單字',
  inProgress: '正在匯入',
  navigationBlocked: '正在匯入，完成後就可以離開。',
  failed: '匯入沒有完成，單字庫沒有變更。請確認手機還有儲存空間後重試。',
  report: {
    title: '匯入完成',
    summary: '新增 {{addedCount, number}} 個，略過 {{skippedCount, number}} 個重複',
    added: '新增',
    skipped: '略過重複',
    target: '已加入「{{name}}」',
    skippedNotice: '重複的單字也在這個單字本裡，原有的釋義、星級和練習紀錄不變。',
    practice: '練習這個單字本',
    open: '開啟單字本',
  },
};
