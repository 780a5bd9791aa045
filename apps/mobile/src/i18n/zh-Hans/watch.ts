export const watch = {
  title: 'Apple Watch',
  headline: '抬手就能\n看单词',
  tagline: '不带手机也能翻看',
  syncNow: '立即同步',
  checkAgain: '重新检测',
  syncStarted: '已发送，手表在附近时就会更新',
  syncFailed: '没能发送到手表，请重试',
  status: {
    notPaired: { title: '还没有配对手表', message: '这部 iPhone 上没有找到 Apple Watch' },
    appNotInstalled: { title: '手表上还没有安装', message: '安装后，单词会自动同步过去' },
    notSent: { title: '等待首次同步', message: '单词马上会自动发送到手表' },
    failed: { title: '上次同步没有成功', message: '请检查手机和手表的存储空间' },
    sent: { title: '已发送 {{count, number}} 个单词', message: '上次发送：{{time}}' },
  },
  steps: {
    notPaired: {
      title: '如何配对',
      items: [
        '戴上手表，靠近这部 iPhone',
        '打开 iPhone 上的 Watch 应用',
        '按提示完成配对，再回到这里',
      ],
    },
    appNotInstalled: {
      title: '如何安装',
      items: [
        '打开 iPhone 上的 Watch 应用',
        '在「我的手表」里找到「可用 App」',
        '点按「若叶单词本」旁的「安装」',
      ],
    },
  },
  requirement: '需要 watchOS 10 或更新版本',
  features: {
    sync: { label: '自动同步', description: '单词有改动时，手表会跟着更新' },
    wordbooks: { label: '按单词本翻看', description: '点按手表左上角的按钮切换' },
    detail: { label: '查看详情', description: '点按单词，看假名、词性和星级' },
  },
  noWordsHint: '在 iPhone 上打开若叶单词本添加',
} as const;
