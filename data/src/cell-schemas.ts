import { isKanaText } from '@wakaba/japanese';
import { z } from 'zod';

export const textCellSchema = z.string().trim().min(1, 'must not be empty');

export const kanaCellSchema = z.string().trim().refine(isKanaText, 'must have kana and no kanji');

export const kanjiCellSchema = z
  .string()
  .trim()
  .transform((kanji) => kanji || null);
