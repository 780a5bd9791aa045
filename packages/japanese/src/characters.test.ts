import { describe, expect, it } from 'vitest';
import { containsKanji, isKanaText } from './characters';

describe('containsKanji', () => {
  it.each(['食べる', '々', '𠮟る', '图'])('is true for %s', (text) => {
    expect(containsKanji(text)).toBe(true);
  });

  it.each(['たべる', 'ゲーム', '😀', ''])('is false for "%s"', (text) => {
    expect(containsKanji(text)).toBe(false);
  });
});

describe('isKanaText', () => {
  it.each([
    'ゲーム',
    '～さん',
    'マザー・テレサ',
    'なん／なに',
    'きれい［な］',
    'はい、 どうぞ。',
    'Tシャツ',
    'ｶﾞｽ',
  ])('accepts %s', (text) => {
    expect(isKanaText(text)).toBe(true);
  });

  it.each(['食べる', 'taberu', 'ー', '～・', ''])('rejects "%s"', (text) => {
    expect(isKanaText(text)).toBe(false);
  });
});
