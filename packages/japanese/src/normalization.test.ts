import { expect, it, onTestFinished, vi } from 'vitest';
import { normalizeSearchText, normalizeWidth } from './normalization';

it.each([
  ['ｹﾞｰﾑ', 'げーむ'],
  ['か\u309b', 'が'],
  ['ノ-ト', 'のーと'],
  ['ＣＤ-ＲＯＭ', 'cd-rom'],
  ['〜歳', '~岁'],
  [' a\u3000\nb ', 'a b'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('composes half-width voicing marks when NFKC leaves them decomposed, as on iOS', () => {
  const { normalize } = String.prototype;
  const normalizeSpy = vi.spyOn(String.prototype, 'normalize').mockImplementation(function (form) {
    return normalize.call(this, form === 'NFKC' ? 'NFKD' : form);
  });
  onTestFinished(() => normalizeSpy.mockRestore());

  expect(normalizeWidth('ﾃﾞﾊﾟｰﾄ')).toBe('デパート');
});
