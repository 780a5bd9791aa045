import { countDueWords } from '../../services/practice/due-words';
import { useLibraryQuery } from '../useLibrary';

export function useDueWordCount(): number {
  return useLibraryQuery(['dueWordCount'], countDueWords).data ?? 0;
}
