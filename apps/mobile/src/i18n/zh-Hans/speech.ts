export const speech = {
  speakText: '朗读 {{text}}',
  failed: '朗读失败，请换一个日语语音再试。',
  silentModeHint: '没有声音？请关闭静音模式并调高音量。',
  rate: '语速',
  voice: '语音',
  chooseVoice: '选择语音',
  currentVoice: '语音：{{name}}',
  numberedVoice: '语音 {{position, number}}',
  voiceKinds: {
    enhanced: '高音质',
    standard: '标准音质',
    synthetic: '电子合成音',
    network: '需要联网',
  },
  noVoiceTitle: '手机里还没有日语语音',
  howToInstall: '如何安装',
  moreVoices: '添加更多语音',
  installOnIos: '打开「设置 → 辅助功能 → 朗读内容 → 声音 → 日语」，下载一个语音后回到这里。',
  installOnAndroid:
    '在系统设置中搜索「文字转语音」，选择支持日语的引擎并安装日语语音数据。更换引擎后，请完全退出本应用再打开。',
  settings: {
    title: '发音',
    sample: '试听',
    sampleMeaning: '一起学日语吧。',
    scope: '单词、例句和练习都使用这里的语音和语速。',
    resetRate: '恢复默认',
  },
} as const;
