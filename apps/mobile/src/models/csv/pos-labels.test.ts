import { word as simplifiedText } from '../../i18n/zh-Hans/word';
import { word as traditionalText } from '../../i18n/zh-Hant/word';
import { parsePartOfSpeech } from './pos-labels';

const LABELS = {
  noun: ['Noun', 'n.', '名', '【名詞】', '<名>', '代', '名・他サ'],
  verb1: ['动1', '動Ⅰ', '他五', '［自五］', '自・他五', '五段动词', '自動1', 'Ⅰ類'],
  verb2: ['动２', '他下一', '自上一', '他一', '他動2', '一段', '第2類動詞', '下一段動詞'],
  verb3: ['动3', '自サ', '自他サ', 'サ変', 'カ变', 'サ行變格'],
  'i-adj': ['I-ADJ', '形', '形1', 'イ形', 'いA'],
  'na-adj': ['na-adj', '形2', 'ナ形', '〔形動〕', 'な-adj'],
  other: ['other', '连体', '感叹词', '助动词'],
};

describe.each(Object.entries(LABELS))('%s', (pos, labels) => {
  it.each(labels)('is written as %s', (label) => {
    expect(parsePartOfSpeech(label)).toBe(pos);
  });
});

it.each([...Object.entries(simplifiedText.pos), ...Object.entries(traditionalText.pos)])(
  "reads the app's own name for %s, %s",
  (pos, label) => {
    expect(parsePartOfSpeech(label)).toBe(pos);
  },
);

it.each(['动词', '他动词', '句型', '1', 'constructor'])(
  'does not guess the class of %s',
  (label) => {
    expect(parsePartOfSpeech(label)).toBeNull();
  },
);
