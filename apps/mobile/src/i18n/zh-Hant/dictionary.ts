import type { Translation } from '../translation';

export const dictionary: Translation<'dictionary'> = {
  title: '線上查單字',
  placeholder: '輸入日文、中文或羅馬拼音',
  hitCount: '{{count}} 筆結果，點一下即可新增',
  hitLimitReached: '只顯示最相關的 {{count}} 筆結果，點一下即可新增',
  inLibrary: '已新增',
  openWord: '已新增，開啟「{{word}}」',
  missingHit: '沒有想要的？手動新增',
  addManually: '手動新增',
  recentSearches: '最近搜尋',
  clearRecentSearches: '清除',
  queryKindsTitle: '可以這樣查',
  queryKinds: {
    kana: { name: '假名', sample: 'さくら' },
    kanji: { name: '漢字', sample: '手紙' },
    romaji: { name: '羅馬拼音', sample: 'tomodachi' },
    meaning: { name: '中文', sample: '圖書館' },
    inflection: { name: '活用形', sample: '食べました' },
  },
  noHitsTitle: '字典裡找不到',
  noHitsMessage: '換一種寫法試試，或自己填寫這個單字。',
  invalidQueryTitle: '這段文字無法查詢',
  invalidQueryMessage: '請輸入一個單字或片語，最多 {{count}} 個字。',
  failures: {
    offline: {
      title: '線上查單字需要網路連線',
      message: '連上網路後會自動查詢，也可以先自己填寫。',
    },
    unreachable: { title: '線上查單字需要網路連線', message: '連不上字典，請檢查網路後重試。' },
    timeout: { title: '線上查單字需要網路連線', message: '連線逾時，請檢查網路後重試。' },
    serverError: { title: '字典暫時無法使用', message: '請稍後重試，也可以先自己填寫。' },
  },
};
