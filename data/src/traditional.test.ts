import { describe, expect, it } from 'vitest';
import { convertToTraditional } from './traditional';
import { TRADITIONAL_OVERRIDES } from './traditional-overrides';

it.each([
  ['', ''],
  ['头发；发现', '頭髮；發現'],
  ['出租车', '計程車'],
  ['软件', '軟體'],
  ['应用程序', '應用程式'],
  ['文件夹；（电脑）文件', '資料夾；（電腦）檔案'],
])('converts %j to %j', (text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});

it.each([
  ['餐厅的菜单', '餐廳的菜單'],
  ['结婚对象', '結婚對象'],
  ['打开出租车的门', '打開計程車的門'],
  ['刷新纪录', '刷新紀錄'],
])('does not read %s as software wording', (text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});

it.each([
  ['干，变干', '乾，變乾'],
  ['钟，表', '鐘，錶'],
  ['钟表', '鐘錶'],
  ['在海里游泳', '在海裡游泳'],
  ['吓得直发抖', '嚇得直發抖'],
  ['下周一出院', '下週一出院'],
])('selects the character forms for the sense of %s', (text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});

it.each([
  ['土豆炖肉', '馬鈴薯燉肉'],
  ['初中生在便利店买酸奶', '國中生在便利商店買優格'],
  ['说“谢谢”', '說「謝謝」'],
])("uses Taiwan's wording for %s", (text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});

it.each([
  ['橡皮；橡皮筋', '橡皮擦；橡皮筋'],
  ['合同；配合同事', '合約；配合同事'],
  ['质量管理；质量守恒', '品質管理；質量守恆'],
  ['负伤的士兵', '負傷的士兵'],
])('applies the leftmost, longest override in %s', (text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});

it('merges synonyms of one sense that convert to the same word', () => {
  expect(convertToTraditional('煤气，燃气；气体')).toBe('瓦斯；氣體');
});

it('keeps a repetition of the source text', () => {
  expect(convertToTraditional('对，对，就是这个。')).toBe('對，對，就是這個。');
});

describe('TRADITIONAL_OVERRIDES', () => {
  const keys = TRADITIONAL_OVERRIDES.map(([key]) => key);

  it('has no duplicate key', () => {
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('has no key that is empty or contains a regular expression metacharacter', () => {
    expect(keys.filter((key) => /^$|[\\^$.*+?()[\]{}|]/.test(key))).toEqual([]);
  });
});
