import { listBaseVariants } from './notation';

/** Removes the notation that a speech engine would read aloud: ～さん, きれい［な］, なん／なに. */
export function getSpokenText(kana: string): string {
  return listBaseVariants(kana)
    .join('、')
    .replace(/[~()[\]「」『』]|\.{2,}/g, '')
    .trim();
}
