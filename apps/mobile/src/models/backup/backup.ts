/** What the learner sees of a saved library, on the server or on the phone. */
export interface BackupSummary {
  createdAt: number;
  wordCount: number;
}

export interface Backup extends BackupSummary {
  id: string;
}

/** `ratio` is between 0 and 1. */
export type ProgressListener = (ratio: number) => void;

type BackupPhase = 'compressing' | 'uploading' | 'downloading' | 'validating' | 'restoring';

export interface BackupProgress {
  phase: BackupPhase;
  /** The completed part of `phase`. */
  ratio: number;
}

/** The part of the progress bar that each phase of an upload or of a restore fills. */
const PHASE_RANGES: Record<BackupPhase, [start: number, end: number]> = {
  compressing: [0, 0.4],
  uploading: [0.4, 1],
  downloading: [0, 0.4],
  validating: [0.4, 0.7],
  restoring: [0.7, 1],
};

export function calculateOverallRatio({ phase, ratio }: BackupProgress): number {
  const [start, end] = PHASE_RANGES[phase];
  return start + (end - start) * ratio;
}

export function isTransferPhase(phase: BackupPhase): boolean {
  return phase === 'uploading' || phase === 'downloading';
}
