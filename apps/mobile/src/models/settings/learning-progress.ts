/** The learner's own figures on the share poster. */
export interface LearningProgress {
  wordCount: number;
  /** The number of local calendar days with at least one answer. */
  dayCount: number;
}
