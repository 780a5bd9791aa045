import type { Wordbook } from '../../models/wordbook/wordbook';
import type { IconName } from '../ui/Icon';

export function getWordbookIcon({ isTextbook }: Pick<Wordbook, 'isTextbook'>): IconName {
  return isTextbook ? 'library' : 'bookmark';
}
