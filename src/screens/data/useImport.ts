import { useState } from 'react';

import type { Backup } from '../../domain/backup/read';
import { messageOf } from '../../domain/lib/refusal';
import type { useProgress } from '../../hooks/useProgress';
import { applyBackup, pickBackup, undoImport } from '../../state/fileActions';
import type { Outcome } from '../../state/outcome';
import { announceOutcome } from '../../state/perform';
import { hideNotice } from '../../state/toasts';
import type { ImportMode } from '../../state/transfer';
import { useStack } from '../routes';

/** The steps of an import: pick, preview, apply, and undo. */
export function useImport(track: ReturnType<typeof useProgress>['track']) {
  const stack = useStack();
  const [backup, setBackup] = useState<Backup>();
  const [outcome, setOutcome] = useState<Outcome>();

  /** Someone who left the screen meanwhile hears the result from a toast. */
  function finish(result: Outcome | undefined) {
    if (!result) return;
    if (stack.isFocused()) hideNotice();
    else announceOutcome(result.ok ? { ...result, undo: undefined } : result);
    setOutcome(result);
    setBackup(undefined);
  }

  async function pick() {
    setOutcome(undefined);
    try {
      setBackup(await track('Чтение файла', pickBackup));
    } catch (error) {
      setOutcome({ ok: false, problem: messageOf(error, 'Не удалось прочитать файл') });
    }
  }

  return {
    backup,
    outcome,
    pick: () => void pick(),
    cancel: () => setBackup(undefined),
    apply: (mode: ImportMode) =>
      backup && void track('Импорт', (onProgress) => applyBackup(backup, mode, onProgress)).then(finish),
    undo: () => void track('Отмена импорта', undoImport).then(finish),
  };
}
