import { expect, it } from 'vitest';
import { formatRomaji } from './hepburn';

it.each([
  ['パーティー', 'pātī'],
  ['フォーク', 'fōku'],
  ['ウィスキー', 'wisukī'],
  ['デュエット', 'dyuetto'],
  ['チェック', 'chekku'],
  ['とうきょう', 'tōkyō'],
  ['せんせい', 'sensei'],
  ['おにいさん', 'oniisan'],
  ['まっちゃ', 'matcha'],
  ['きんえん', "kin'en"],
  ['こんにちは', 'konnichiwa'],
  ['はは', 'haha'],
  ['きをつける', 'ki o tsukeru'],
  ['～さん', '~san'],
])('formats %s as %s', (kana, expected) => {
  expect(formatRomaji(kana)).toBe(expected);
});

it('keeps the final u of a godan verb', () => {
  expect(formatRomaji('おもう', 'verb1')).toBe('omou');
});
