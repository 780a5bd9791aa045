import { collectWordKeys, type TextbookVolume } from './textbooks';
import { convertToTraditional } from './traditional';

type CatalogItem = { id: string; name: string; nameTraditional: string };

type CatalogVolume = CatalogItem & {
  wordbookName: string;
  wordbookNameTraditional: string;
  lessonCount: number;
  /** Distinct words: what importing the volume adds to an empty library. */
  wordCount: number;
};

type CatalogSeries = CatalogItem & { volumes: CatalogVolume[] };

export type Catalog = { series: CatalogSeries[] };

function buildCatalogItem(id: string, name: string): CatalogItem {
  return { id, name, nameTraditional: convertToTraditional(name) };
}

function buildCatalogVolume(volume: TextbookVolume): CatalogVolume {
  return {
    ...buildCatalogItem(volume.id, volume.name),
    wordbookName: volume.wordbookName,
    wordbookNameTraditional: convertToTraditional(volume.wordbookName),
    lessonCount: volume.lessons.length,
    wordCount: collectWordKeys(volume).size,
  };
}

/** The catalog lets the app list the volumes without loading their words. */
export function buildCatalog(volumes: TextbookVolume[]): Catalog {
  const seriesNames = new Map(volumes.map((volume) => [volume.seriesId, volume.seriesName]));
  return {
    series: [...seriesNames].map(([id, name]) => ({
      ...buildCatalogItem(id, name),
      volumes: volumes.filter((volume) => volume.seriesId === id).map(buildCatalogVolume),
    })),
  };
}
