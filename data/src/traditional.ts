import { Converter } from 'opencc-js/cn2t';

/**
 * OpenCC's Taiwan phrases assume text about software, and would turn a restaurant's 菜单 into 選單
 * and a marriage's 对象 into 物件. These words keep their wording and change only their characters.
 */
const GENERAL_WORDS = `
  保存 菜单 创建 打开 调度 调用 调制 对象 发布 高级 低级 脚本 局部 扩展 类型 连接 联系 权限
  设备 设置 社区 审核 声明 实例 添加 文件 项目 消息 循环 运行 支持 指针 注销 窗口 程序 访问
  进程 查看 溢出 抛出 图像 壁纸 奔驰 万象 触摸 呼出 分区 通信 代码 导入 导出 汇编 集成
`;
/** The capture group makes `split` return these words at the odd indexes. */
const GENERAL_WORD = new RegExp(
  `(?<!应用|电脑|计算机)(?!文件夹|程序员)(${GENERAL_WORDS.trim().split(/\s+/).join('|')})`,
);

function createConverter(): (text: string) => string {
  const convertCharacters = Converter({ from: 'cn', to: 'tw' });
  const convertPhrases = Converter({ from: 'cn', to: 'twp' });
  return (text) =>
    text
      .split(GENERAL_WORD)
      .map((part, index) => (index % 2 === 1 ? convertCharacters(part) : convertPhrases(part)))
      .join('');
}

let converter: ((text: string) => string) | undefined;

/** Converts Simplified Chinese to Traditional in Taiwan's wording: 出租车 becomes 計程車. */
export function convertToTraditional(text: string): string {
  converter ??= createConverter();
  return converter(text);
}
