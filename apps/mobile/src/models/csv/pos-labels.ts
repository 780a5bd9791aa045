import { normalizeSearchText, PARTS_OF_SPEECH, type PartOfSpeech } from '@wakaba/japanese';

/** In the form that `listLabels` returns, where ［動詞Ⅰ］ is 动i and サ変 is さ变. */
const POS_LABELS: Record<PartOfSpeech, string> = {
  noun: 'noun n pronoun pron 名 代 代名 数 量 数量 助数 专 专名 专有名 固名 固有名 疑 疑问',
  verb1: `verb1 v1 godan uverb 动1 动i 动一 1类动 i类动 一类动 i类 五 五段 五段动 5段 自1
    自i`,
  verb2: `verb2 v2 ichidan ruverb 动2 动ii 动二 2类动 ii类动 二类动 一段 一段动 1段 上一 下一
    ii类 上一段 下一段 上一段动 下一段动 自2 自ii 自一`,
  verb3: `verb3 v3 suruverb 动3 动iii 动三 3类动 iii类动 三类动 さ か さ变 か变 さ变动 か变动
    iii类 さ行变格 か行变格 する 自3 自iii 自三`,
  'i-adj': `iadj adji iadjective いadj いa 形 形容 形1 形i 形一 形容1 い形 い形容 1类形 1类形容 一类形
    一类形容`,
  'na-adj': `naadj adjna naadjective なadj なa 形动 形容动 形2 形ii 形二 形容2 な形 な形容 2类形 2类形容
    二类形 二类形容`,
  adverb: 'adverb adv 副',
  particle: 'particle 助 格助 副助 终助 接助',
  expression: `expression exp phrase 惯 惯用 惯用语 惯用句 寒暄 寒暄语 招呼语 连语 短语 片语 词组
    熟语`,
  other: `other conjunction conj interjection 其他 其它 连 连体 连接 接 接续 接头 接尾 叹 感 感叹
    感动 助动 接头语 接尾语 前缀 后缀`,
};

const POS_BY_LABEL = new Map(
  PARTS_OF_SPEECH.flatMap((pos) => POS_LABELS[pos].split(/\s+/).map((label) => [label, pos])),
);
const TRANSITIVITY_PREFIX = /^[自他]+动?/;

function listLabels(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/词(?!组)|[第ー\s._-]/g, '')
    .split(/[^a-z\dぁ-ゖ\u4e00-\u9fff]+/);
}

/** Transitivity says nothing about the class: 他五 is looked up as 五, and 他動2 as 自2. */
function findPos(label: string): PartOfSpeech | undefined {
  return (
    POS_BY_LABEL.get(label.replace(TRANSITIVITY_PREFIX, '')) ??
    POS_BY_LABEL.get(label.replace(TRANSITIVITY_PREFIX, '自'))
  );
}

/** Returns null for an unknown label. Of several, as in 名・他サ, the first known one applies. */
export function parsePartOfSpeech(text: string): PartOfSpeech | null {
  return POS_BY_LABEL.get(text) ?? listLabels(text).map(findPos).find(Boolean) ?? null;
}
