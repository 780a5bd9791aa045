import { buildDuplicateKey } from '@wakaba/japanese';

import catalog from '../../../assets/textbooks/catalog.json';
import type { Locale } from '../../models/settings/settings';
import type { TextbookSeries, TextbookVolume, VolumeSummary } from '../../models/textbook/textbook';
import { loadVolumeAsset } from './volume-assets';

function selectScript(locale: Locale, simplified: string, traditional: string): string {
  return locale === 'zh-Hant' ? traditional : simplified;
}

/** Reads the catalog only, and loads no volume. */
export function listSeries(locale: Locale): TextbookSeries[] {
  return catalog.series.map((series) => {
    const seriesName = selectScript(locale, series.name, series.nameTraditional);
    return {
      id: series.id,
      name: seriesName,
      volumes: series.volumes.map((volume) => ({
        id: volume.id,
        seriesId: series.id,
        seriesName,
        name: selectScript(locale, volume.name, volume.nameTraditional),
        wordbookName: selectScript(locale, volume.wordbookName, volume.wordbookNameTraditional),
        lessonKind: series.id === 'jlpt' ? 'unit' : 'lesson',
        lessonCount: volume.lessonCount,
        wordCount: volume.wordCount,
      })),
    };
  });
}

export function listVolumes(locale: Locale): VolumeSummary[] {
  return listSeries(locale).flatMap((series) => series.volumes);
}

export function loadVolume(volumeId: string, locale: Locale): TextbookVolume {
  const summary = listVolumes(locale).find((volume) => volume.id === volumeId);
  if (!summary) throw new RangeError(`volumeId must be in the catalog, received ${volumeId}`);

  const asset = loadVolumeAsset(volumeId);
  const lessons = asset.lessons.map((lesson) => ({
    id: lesson.id,
    lessonNo: lesson.lessonNo,
    title: selectScript(locale, lesson.title, lesson.titleTraditional),
    words: asset.words
      .filter((word) => word.lessonId === lesson.id)
      .map((word) => ({
        id: word.id,
        kana: word.kana,
        kanji: word.kanji,
        pos: word.pos,
        meaning: selectScript(locale, word.meaning, word.meaningTraditional),
        duplicateKey: buildDuplicateKey(word),
      })),
  }));
  return { ...summary, lessons };
}
