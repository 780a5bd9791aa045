import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  tagline: '把遇到的每個日文單字都記住',
  theme: '主題',
  themes: { system: '跟隨系統', light: '淺色', dark: '深色' },
  language: '介面語言',
  defaultSort: '預設排序',
  pronunciation: '發音',
  noJapaneseVoice: '未安裝日文語音',
  autoPlay: '自動發音',
  autoPlayDescription: '練習時自動朗讀單字',
  recallKana: '卡片正面顯示假名',
  recallKanaDescription: '用於「看日想中」練習',
  haptics: '觸覺回饋',
  hapticsDescription: '答題和調整星級時輕微震動',
  backup: '線上備份',
  fullVersionOwned: '已解鎖完整版',
  fullVersionRequired: '需要完整版',
  watch: 'Apple Watch',
  exportWords: '匯出單字',
  feedback: {
    title: '意見回饋',
    subject: '$t(common.appName)意見回饋',
    body: '請寫下你的建議或遇到的問題：\n\n\n\nApp 版本：{{appVersion}}\n系統版本：{{systemDescription}}',
    unavailableTitle: '請寫信給我們',
    unavailableMessage:
      '手機上沒有可用的郵件帳號。請複製下方的電子信箱，用你常用的 App 寫信。\n\n{{address}}',
    copyAddress: '複製信箱',
    addressCopied: '已複製電子信箱',
  },
  copyFailed: '無法複製，請再試一次。',
  share: {
    title: '分享給朋友',
    description: '和同學一起背單字',
    open: '分享',
    poster: '附下載 QR Code 的分享海報',
    invitation: '一起來背單字',
    scanHint: '掃描 QR Code 下載',
    wordCountUnit: '個單字',
    dayCountUnit: '天練習',
    features: { textbooks: '教材單字', practice: '三種練習', reminders: '每日提醒' },
    showProgress: '顯示我的學習紀錄',
    progressSummary: '{{wordCount, number}} 個單字 · 練習了 {{dayCount, number}} 天',
    progressFailed: '無法讀取學習紀錄，海報仍然可以分享。',
    sharePoster: '分享海報',
    savePoster: '儲存海報',
    copyLink: '複製連結',
    linkCopied: '已複製下載連結',
    shareLink: '分享下載連結',
    message: '我在用「$t(common.appName)」背日文單字，生字隨手記，教材單字表一鍵匯入。一起來吧！',
  },
  about: {
    title: '關於',
    version: '版本 {{version}}',
    linkFailed: '無法開啟連結：{{url}}',
    privacy: {
      title: '哪些資料會離開手機',
      summary:
        '單字、練習紀錄和設定都儲存在手機裡。App 沒有廣告，也不追蹤你的使用行為，只在以下情況送出資料。',
      search: { title: '線上查單字', detail: '把你輸入的搜尋字詞傳送到我們的伺服器。' },
      examples: {
        title: '查看例句',
        detail: '開啟單字時，把這個單字的假名和漢字傳送到我們的伺服器，不含釋義和筆記。',
      },
      speech: {
        title: '發音',
        detail:
          '由手機的語音引擎朗讀。如果所選語音需要網路連線，引擎會把朗讀的文字傳送給它的供應商。',
      },
      backup: {
        title: '線上備份',
        detail:
          '登入時傳送電子信箱和驗證碼。你點「立即備份」時，上傳全部單字（含筆記）、單字本、練習紀錄和 App 版本。備份和帳號都可以隨時刪除。',
      },
      purchase: { title: '購買完整版', detail: '由 App 商店處理，我們看不到你的付款資訊。' },
      watch: { title: 'Apple Watch', detail: '把單字直接同步到已配對的手錶，不經過我們的伺服器。' },
      sharing: {
        title: '分享、匯出和回饋',
        detail:
          '圖片、連結和 CSV 檔案只交給你選擇的 App。回饋郵件附有 App 和系統版本，傳送前可以刪改。',
      },
      footnote:
        '傳送到伺服器的請求會附上介面語言，登入後還會附上登入憑證。伺服器會記錄 IP 位址和查詢的字詞。如果你開啟了手機系統的雲端備份，其中也可能包含本 App 的資料。',
    },
    sources: {
      title: '內容來源',
      meanings: {
        title: '釋義和例句',
        detail:
          '內建的釋義和例句由 AI 模型編寫，可能有錯，請以課本和字典為準。發現錯誤，歡迎透過「意見回饋」告訴我們。',
      },
      textbooks: {
        title: '教材單字表',
        detail:
          '依各教材的課次編排，但不是出版社的官方單字表，收錄的單字可能與課本有出入。本 App 與各出版社沒有關聯。',
      },
      jlpt: {
        title: 'JLPT 分級',
        detail: '並非官方分級，取自 Jonathan Waller 整理的單字表，經過改編，依 CC BY-SA 4.0 授權。',
        link: '單字表來源',
      },
      wiktionary: {
        title: '線上字典',
        detail: '部分釋義可能來自中文維基詞典的貢獻者，經刪節和繁簡轉換，依 CC BY-SA 4.0 授權。',
        link: '中文維基詞典',
      },
    },
    licenses: '字型與開放原始碼授權',
  },
};
