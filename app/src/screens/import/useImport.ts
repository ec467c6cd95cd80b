import { explainError } from '@tillnote/core/refusal';
import { useState } from 'react';
import { useLedger } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { pickFile } from '../../device/pickFile';
import { useTask } from '../../hooks/useTask';
import { breathe } from '../../services/import/batches';
import { previewImport, type Candidate } from '../../services/import/previewImport';
import { checkFileSize, readTable } from '../../services/import/reader/table';
import { saveImport } from '../../services/import/saveImport';
import type { ImportStep, OpenFile } from './import.model';

export function useImport() {
  const runtime = useRuntime();
  const ledger = useLedger();
  const [step, setStep] = useState<ImportStep>({ kind: 'choosing' });
  const [savedShare, setSavedShare] = useState(0);

  async function read(open: () => Promise<OpenFile>) {
    setStep({ kind: 'reading' });
    await breathe();
    try {
      const file = await open();
      const result = await previewImport(runtime, ledger, file.rows, file.answers);
      setStep(
        'question' in result
          ? { kind: 'asking', file, ...result }
          : { kind: 'previewing', file, preview: result },
      );
    } catch (error) {
      setStep({ kind: 'refused', reason: explainError(error) });
    }
  }

  const choosing = useTask(async () => {
    const picked = await pickFile();
    if (!picked) return;
    await read(async () => {
      checkFileSize(picked.size);
      return { name: picked.name, rows: readTable(await picked.read(0, picked.size)), answers: {} };
    });
    await picked.close();
  });

  const answering = useTask((file: OpenFile, questionId: string, value: string) =>
    read(async () => ({ ...file, answers: { ...file.answers, [questionId]: value } })),
  );

  const saving = useTask(async ({ name }: OpenFile, rows: Candidate[], unticked: Candidate[]) => {
    setSavedShare(0);
    await saveImport(runtime, {
      ledgerId: ledger.id,
      fileName: name,
      rows,
      unticked,
      onProgress: setSavedShare,
    });
    setStep({ kind: 'done', count: rows.length });
  });

  return {
    step,
    chooseFile: choosing.run,
    answer: answering.run,
    save: saving.run,
    savedShare: saving.busy ? savedShare : undefined,
    cancel: () => setStep({ kind: 'choosing' }),
  };
}
