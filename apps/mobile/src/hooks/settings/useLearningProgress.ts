import { readLearningProgress } from '../../services/settings/learning-progress';
import { useLibraryQuery } from '../useLibrary';

export function useLearningProgress() {
  return useLibraryQuery(['learningProgress'], readLearningProgress);
}
