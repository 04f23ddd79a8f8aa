import { checkFileSize } from '../domain/backup/envelope';
import { refuse } from '../domain/lib/refusal';
import { runInChunks, type Work } from '../domain/lib/scheduler';

export interface FileGateway {
  /** Resolves alike whether the user shares the file or cancels. Rejects if sharing is refused. */
  writeAndShare(name: string, text: string): Promise<void>;
  /** `undefined` if the user cancels. */
  pickAndRead(): Promise<string | undefined>;
}

export const mimeTypeOf = (name: string): string => (name.endsWith('.csv') ? 'text/csv' : 'application/json');

const SLICE_BYTES = 256 * 1024;

/** Hands a long text over in pieces of whole lines, so that encoding it does not freeze the screen. */
export function* inPieces(text: string, write: (piece: string) => void): Work<void> {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + SLICE_BYTES) + 1 || text.length;
    write(text.slice(start, end));
    yield (start = end) / text.length;
  }
}

function* decode(bytes: Uint8Array): Work<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  try {
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      pieces.push(decoder.decode(bytes.subarray(start, start + SLICE_BYTES), { stream: true }));
      yield start / bytes.length;
    }
  } catch {
    refuse('Файл не в кодировке UTF-8. Выберите резервную копию дневника или пересохраните файл в UTF-8');
  }
  return pieces.join('');
}

/** A picked file's text. Its size is checked before it is read. */
export async function readText(file: { size: number; arrayBuffer(): Promise<ArrayBuffer> }): Promise<string> {
  checkFileSize(file.size);
  return runInChunks(decode(new Uint8Array(await file.arrayBuffer())));
}
