import type { Translation } from '../translation';

export const common: Translation<'common'> = {
  appName: '若葉單字本',
  tabs: {
    WordList: '單字',
    Wordbooks: '單字本',
    PracticeSetup: '練習',
    Statistics: '統計',
    Settings: '設定',
  },
  acknowledge: '知道了',
  all: '全部',
  back: '返回',
  cancel: '取消',
  clearSearch: '清除搜尋',
  close: '關閉',
  collapse: '收合',
  delete: '刪除',
  deselectAll: '取消全選',
  done: '完成',
  loading: '載入中',
  more: '更多',
  openSettings: '前往設定',
  retry: '重試',
  save: '儲存',
  selectAll: '全選',
  undo: '復原',
  number: '{{count, number}}',
  date: {
    today: '今天',
    yesterday: '昨天',
    thisYearPattern: 'M 月 d 日',
    otherYearPattern: 'y 年 M 月 d 日',
  },
  saveFailed: '無法儲存，原有內容沒有變更。請確認手機還有儲存空間後重試。',
  readFailedTitle: '讀取失敗',
  readFailedMessage: '你的單字仍儲存在手機裡，請再試一次。',
  unsavedChanges: {
    title: '還沒有儲存',
    message: '現在離開，剛才填寫的內容會遺失。',
    discard: '放棄',
    keepEditing: '繼續編輯',
  },
  fatalError: {
    startup: {
      title: '暫時無法開啟單字庫',
      message:
        '你的單字都還在，請不要解除安裝 App。確認手機還有儲存空間、App 已是最新版本後再試一次。',
    },
    render: { title: '畫面出了點問題', message: '已儲存的單字和練習紀錄都還在。' },
  },
};
