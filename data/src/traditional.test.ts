import { expect, it } from 'vitest';
import { convertToTraditional } from './traditional';

it.each([
  ['头发；发现', '頭髮；發現'],
  ['出租车', '計程車'],
  ['软件', '軟體'],
  ['应用程序', '應用程式'],
])('converts %s to %s', (text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});

it.each([
  ['餐厅的菜单', '餐廳的菜單'],
  ['结婚对象', '結婚對象'],
  ['打开出租车的门', '打開計程車的門'],
])('does not read %s as software wording', (text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});
