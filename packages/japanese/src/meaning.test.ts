import { expect, it } from 'vitest';
import { splitMeaning } from './meaning';

it.each([
  ['很，非常', ['很', '非常']],
  ['非常; 很、很。', ['非常', '很']],
  ['很 非常', ['很', '非常']],
  ['①花②鼻子', ['花', '鼻子']],
  ['圖書館', ['图书馆']],
  ['穿（鞋、裤子）；戴', ['穿(鞋、裤子)', '戴']],
  ['卡拉 OK', ['卡拉 ok']],
  ['', []],
])('splits "%s" into %j', (meaning, expected) => {
  expect(splitMeaning(meaning)).toEqual(expected);
});
