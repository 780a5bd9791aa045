import type { Translation } from '../translation';

export const watch: Translation<'watch'> = {
  title: 'Apple Watch',
  headline: '抬手就能\n看單字',
  tagline: '不帶手機也能翻閱',
  syncNow: '立即同步',
  checkAgain: '重新偵測',
  syncStarted: '已傳送，手錶在附近時就會更新',
  syncFailed: '無法傳送到手錶，請再試一次',
  status: {
    notPaired: { title: '還沒有配對手錶', message: '這支 iPhone 上找不到 Apple Watch' },
    appNotInstalled: { title: '手錶上還沒有安裝', message: '安裝後，單字會自動同步過去' },
    notSent: { title: '等待首次同步', message: '單字馬上會自動傳送到手錶' },
    failed: { title: '上次同步沒有成功', message: '請檢查手機和手錶的儲存空間' },
    sent: { title: '已傳送 {{count, number}} 個單字', message: '上次傳送：{{time}}' },
  },
  steps: {
    notPaired: {
      title: '如何配對',
      items: [
        '戴上手錶，靠近這支 iPhone',
        '開啟 iPhone 上的 Watch App',
        '依指示完成配對，再回到這裡',
      ],
    },
    appNotInstalled: {
      title: '如何安裝',
      items: [
        '開啟 iPhone 上的 Watch App',
        '在「我的手錶」裡找到「可用的 App」',
        '點一下「若葉單字本」旁的「安裝」',
      ],
    },
  },
  requirement: '需要 watchOS 10 或以上版本',
  features: {
    sync: { label: '自動同步', description: '單字有變動時，手錶會跟著更新' },
    wordbooks: { label: '依單字本翻閱', description: '點一下手錶左上角的按鈕切換' },
    detail: { label: '查看詳細資料', description: '點一下單字，看假名、詞性和星級' },
  },
  noWordsHint: '在 iPhone 上開啟若葉單字本新增',
};
