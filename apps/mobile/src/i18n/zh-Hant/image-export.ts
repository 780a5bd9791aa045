import type { Translation } from '../translation';

export const imageExport: Translation<'imageExport'> = {
  saved: '已儲存到相簿',
  saveFailed: '無法儲存到相簿，請確認手機還有儲存空間後重試。',
  shareFailed: '無法開啟分享，請再試一次。',
  permissionDenied: '請在系統設定中允許加入照片，才能儲存到相簿。',
  captureFailedTitle: '無法產生圖片',
  captureFailedMessage: '請確認手機還有儲存空間後重試。',
  wordCard: {
    title: '單字卡',
    preview: '「{{headword}}」的單字卡',
    size: '{{size}}，適合列印',
    save: '儲存到相簿',
    share: '分享',
  },
};
