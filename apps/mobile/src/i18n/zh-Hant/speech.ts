import type { Translation } from '../translation';

export const speech: Translation<'speech'> = {
  speakText: '朗讀 {{text}}',
  failed: '朗讀失敗，請換一個日文語音再試。',
  noVoiceTitle: '手機裡還沒有日文語音',
  installOnIos: '開啟「設定 → 輔助使用 → 語音內容 → 聲音 → 日文」，下載一個語音後回到這裡。',
  installOnAndroid:
    '在系統設定中搜索「文字轉語音」，選擇支援日文的引擎並安裝日文語音資料後回到這裡。',
};
