export const speech = {
  speakText: '朗读 {{text}}',
  failed: '朗读失败，请换一个日语语音再试。',
  noVoiceTitle: '手机里还没有日语语音',
  installOnIos: '打开「设置 → 辅助功能 → 朗读内容 → 声音 → 日语」，下载一个语音后回到这里。',
  installOnAndroid:
    '在系统设置中搜索「文字转语音」，选择支持日语的引擎并安装日语语音数据后回到这里。',
} as const;
