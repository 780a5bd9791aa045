export const purchase = {
  fullVersion: '完整版',
  title: '若叶完整版',
  tagline: '换了手机，单词和进度也都还在',
  terms: '一次购买，没有订阅',
  benefits: {
    library: { title: '备份整个词库', description: '单词、单词本、进度和练习记录' },
    history: {
      title: '保留 {{count, number}} 份备份',
      description: '误删了单词，也能回到之前的样子',
    },
    transfer: { title: '换机轻松恢复', description: '用邮箱登录就能取回，不用记密码' },
  },
  freeFeatures: '在线备份以外的功能全部免费',
  buy: '购买完整版',
  buyWithPrice: '购买完整版 {{price}}',
  restore: '恢复购买',
  unlocked: '已解锁完整版',
  outcomes: {
    cancelled: '已取消，没有扣款。',
    pending: '购买正在等待确认。确认后回到这里，完整版会自动解锁。',
    notFound: '没有找到购买记录。请确认登录的是购买时用的商店账号。',
    revoked: '这笔购买已经退款，需要重新购买。',
  },
  storeUnreachable: '连接不上应用商店，请检查网络后再试。',
  storeUnavailable: '这台设备暂时无法购买完整版。你可以免费把单词导出为 CSV 文件保存。',
  exportCsv: '免费导出单词',
} as const;
