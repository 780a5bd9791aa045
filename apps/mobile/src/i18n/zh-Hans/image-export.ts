export const imageExport = {
  saved: '已保存到相册',
  saveFailed: '没能保存到相册，请确认手机还有存储空间后重试。',
  shareFailed: '没能打开分享，请再试一次。',
  permissionDenied: '请在系统设置中允许添加照片，才能保存到相册。',
  captureFailedTitle: '图片没能生成',
  captureFailedMessage: '请确认手机还有存储空间后重试。',
  wordCard: {
    title: '单词卡片',
    preview: '「{{headword}}」的单词卡片',
    size: '{{size}}，适合打印',
    save: '保存到相册',
    share: '分享',
  },
} as const;
