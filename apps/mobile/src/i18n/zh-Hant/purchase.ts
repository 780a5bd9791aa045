import type { Translation } from '../translation';

export const purchase: Translation<'purchase'> = {
  fullVersion: '完整版',
  title: '若葉完整版',
  tagline: '換了手機，單字和進度也都還在',
  terms: '一次買斷，不用訂閱',
  benefits: {
    library: { title: '備份整個單字庫', description: '單字、單字本、進度和練習紀錄' },
    history: {
      title: '保留 {{count, number}} 份備份',
      description: '誤刪了單字，也能回到之前的樣子',
    },
    transfer: { title: '換機輕鬆還原', description: '用信箱登入就能取回，不用記密碼' },
  },
  freeFeatures: '線上備份以外的功能全部免費',
  buy: '購買完整版',
  buyWithPrice: '購買完整版 {{price}}',
  restore: '回復購買',
  unlocked: '已解鎖完整版',
  outcomes: {
    cancelled: '已取消，沒有扣款。',
    pending: '購買正在等待確認。確認後回到這裡，完整版會自動解鎖。',
    notFound: '找不到購買紀錄。請確認登入的是購買時用的商店帳號。',
    revoked: '這筆購買已經退款，需要重新購買。',
  },
  storeUnreachable: '無法連線到商店，請檢查網路後再試。',
  storeUnavailable: '這台裝置暫時無法購買完整版。你可以免費把單字匯出為 CSV 檔案。',
  exportCsv: '免費匯出單字',
};
