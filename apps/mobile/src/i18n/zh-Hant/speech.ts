import type { Translation } from '../translation';

export const speech: Translation<'speech'> = {
  speakText: '朗讀 {{text}}',
  failed: '朗讀失敗，請換一個日文語音再試。',
  silentModeHint: '沒有聲音？請關閉靜音模式並調高音量。',
  rate: '語速',
  voice: '語音',
  chooseVoice: '選擇語音',
  currentVoice: '語音：{{name}}',
  numberedVoice: '語音 {{position, number}}',
  voiceKinds: {
    enhanced: '高音質',
    standard: '標準音質',
    synthetic: '電子合成音',
    network: '需要網路連線',
  },
  noVoiceTitle: '手機裡還沒有日文語音',
  howToInstall: '如何安裝',
  moreVoices: '新增更多語音',
  installOnIos: '開啟「設定 → 輔助使用 → 語音內容 → 聲音 → 日文」，下載一個語音後回到這裡。',
  installOnAndroid:
    '在系統設定中搜尋「文字轉語音」，選擇支援日文的引擎並安裝日文語音資料。更換引擎後，請完全關閉 App 再重新開啟。',
  settings: {
    title: '發音',
    sample: '試聽',
    sampleMeaning: '一起學日文吧。',
    scope: '單字、例句和練習都使用這裡的語音和語速。',
    resetRate: '恢復預設',
  },
};
