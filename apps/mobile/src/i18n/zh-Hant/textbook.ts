import type { Translation } from '../translation';

export const textbook: Translation<'textbook'> = {
  title: '匯入教材',
  catalogHint: '選一冊教材，整冊、分課或挑單字匯入。',
  contentNotice: '單字表依教材的課次整理，並非出版社原版；釋義由 AI 模型編寫。',
  lesson: {
    name: '第 {{numbers}} 課',
    count: '{{count, number}} 課',
    otherSelected: '其他課已選 {{count, number}}',
  },
  unit: {
    name: '第 {{numbers}} 單元',
    count: '{{count, number}} 單元',
    otherSelected: '其他單元已選 {{count, number}}',
  },
  volumeCount: '共 {{count, number}} 冊',
  resume: '繼續',
  lastImport: '上次匯入{{name}}',
  selectNext: '繼續{{name}}',
  selectVolume: '匯入整冊',
  inLibrary: '已在單字庫',
  inLibraryCount: '{{count, number}} 個已在單字庫',
  existingCount: '已有 {{count, number}} 個',
  selectedRatio: '已選 {{selectedCount, number}}/{{wordCount, number}}',
  openLesson: '查看{{name}}的單字',
  filter: {
    title: '依課次練習',
    volumes: '教材',
    noFilter: '不限課次',
    clear: '清除',
    hasSelection: '有選取的課',
    countHint: '小字是單字庫裡已有的數量，只練這些單字。',
  },
};
