import { useWordImport } from '../../hooks/word-import/useWordImport';
import type { TextbookVolume, VolumeStatus } from '../../models/textbook/textbook';
import { listSelectedWords } from '../../models/textbook/textbook-selection';
import {
  deselectTextbookWords,
  setTextbookTarget,
  useTextbookSelectionStore,
} from '../../stores/textbook-selection-store';
import { ImportBar } from '../word-import/ImportBar';
import { ImportReportDialog } from '../word-import/ImportReportDialog';

/** Imports the selection of the whole `volume`, from the volume screen or a lesson screen. */
export function TextbookImportBar({
  volume,
  status,
}: {
  volume: TextbookVolume;
  status: VolumeStatus;
}) {
  const { selectedIds, chosenTarget } = useTextbookSelectionStore();
  const wordImport = useWordImport(deselectTextbookWords);
  const defaultTarget = { name: volume.wordbookName, isTextbook: true };

  return (
    <>
      <ImportBar
        wordImport={wordImport}
        words={listSelectedWords(volume.lessons, selectedIds)}
        target={chosenTarget ?? status.lastTarget ?? defaultTarget}
        defaultTarget={defaultTarget}
        onTargetChange={setTextbookTarget}
      />
      <ImportReportDialog report={wordImport.report} onClose={wordImport.resetImport} />
    </>
  );
}
