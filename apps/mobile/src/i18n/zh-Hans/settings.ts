export const settings = {
  tagline: '把遇到的每个日语单词都记住',
  theme: '主题',
  themes: { system: '跟随系统', light: '浅色', dark: '深色' },
  language: '界面语言',
  defaultSort: '默认排序',
  pronunciation: '发音',
  noJapaneseVoice: '未安装日语语音',
  autoPlay: '自动发音',
  autoPlayDescription: '练习时自动朗读单词',
  recallKana: '卡片正面显示假名',
  recallKanaDescription: '用于「看日想中」练习',
  haptics: '触感反馈',
  hapticsDescription: '答题和评星时轻微振动',
  backup: '在线备份',
  fullVersionOwned: '已解锁完整版',
  fullVersionRequired: '需要完整版',
  watch: 'Apple Watch',
  exportWords: '导出单词',
  feedback: {
    title: '意见反馈',
    subject: '$t(common.appName)意见反馈',
    body: '请写下你的建议或遇到的问题：\n\n\n\n应用版本：{{appVersion}}\n系统版本：{{systemDescription}}',
    unavailableTitle: '请用邮件联系我们',
    unavailableMessage:
      '手机上没有可用的邮件账号。请复制下面的地址，用你常用的邮箱写信。\n\n{{address}}',
    copyAddress: '复制地址',
    addressCopied: '已复制邮箱地址',
  },
  copyFailed: '没能复制，请再试一次。',
  share: {
    title: '分享给朋友',
    description: '和同学一起背单词',
    open: '分享',
    poster: '带下载二维码的分享海报',
    invitation: '一起来背单词',
    scanHint: '长按或扫码下载',
    wordCountUnit: '个单词',
    dayCountUnit: '天练习',
    features: { textbooks: '教材词表', practice: '三种练习', reminders: '每日提醒' },
    showProgress: '显示我的学习记录',
    progressSummary: '{{wordCount, number}} 个单词 · 练习了 {{dayCount, number}} 天',
    progressFailed: '没能读取学习记录，海报仍然可以分享。',
    sharePoster: '分享海报',
    savePoster: '保存海报',
    copyLink: '复制链接',
    linkCopied: '已复制下载链接',
    shareLink: '分享下载链接',
    message: '我在用「$t(common.appName)」背日语单词，生词随手记，教材词表一键导入。一起来吧！',
  },
  about: {
    title: '关于',
    version: '版本 {{version}}',
    linkFailed: '没能打开链接：{{url}}',
    privacy: {
      title: '哪些数据会离开手机',
      summary:
        '单词、练习记录和设置都保存在手机里。应用没有广告，也不追踪你的使用行为，只在下面这些时候发出数据。',
      search: { title: '在线查词', detail: '把你输入的搜索词发到我们的服务器。' },
      examples: {
        title: '查看例句',
        detail: '打开单词详情时，把这个词的假名和汉字发到我们的服务器，不含释义和笔记。',
      },
      speech: {
        title: '发音',
        detail: '由手机的语音引擎朗读。如果所选语音需要联网，引擎会把朗读的文字发给它的提供商。',
      },
      backup: {
        title: '在线备份',
        detail:
          '登录时发送邮箱地址和验证码。你点「立即备份」时，上传全部单词（含笔记）、单词本、练习记录和应用版本。备份和账号都可以随时删除。',
      },
      purchase: { title: '购买完整版', detail: '由应用商店处理，我们看不到你的付款信息。' },
      watch: { title: 'Apple Watch', detail: '把单词直接同步到已配对的手表，不经过我们的服务器。' },
      sharing: {
        title: '分享、导出和反馈',
        detail:
          '图片、链接和 CSV 文件只交给你选择的应用。反馈邮件附有应用和系统版本，发送前可以删改。',
      },
      footnote:
        '发往服务器的请求带有界面语言，登录后还带有登录凭证。服务器日志会记录 IP 地址和查询的词。如果你开启了手机系统的云备份，其中也可能包含本应用的数据。',
    },
    sources: {
      title: '内容来源',
      meanings: {
        title: '释义和例句',
        detail:
          '内置的释义和例句由 AI 模型编写，可能有错，请以课本和词典为准。发现错误，欢迎通过「意见反馈」告诉我们。',
      },
      textbooks: {
        title: '教材词表',
        detail:
          '按各教材的课次编排，但不是出版社的官方词表，收词可能与课本有出入。本应用与各出版社没有关联。',
      },
      jlpt: {
        title: 'JLPT 分级',
        detail: '并非官方分级，取自 Jonathan Waller 整理的词表，经过改编，依 CC BY-SA 4.0 授权。',
        link: '词表来源',
      },
      wiktionary: {
        title: '在线词典',
        detail: '部分释义可能来自中文维基词典的贡献者，经删节和繁简转换，依 CC BY-SA 4.0 授权。',
        link: '中文维基词典',
      },
    },
    licenses: '字体与开源许可',
  },
} as const;
