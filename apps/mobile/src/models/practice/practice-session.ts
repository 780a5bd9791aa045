export const PRACTICE_MODES = ['A', 'B_zhToKana', 'B_kanaToZh', 'C'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];
