import { array, number, object } from 'yup';

import { asTimestamp, type Timestamp } from '../lib/dates';
import { isObject } from '../lib/objects';
import { refuse } from '../lib/refusal';
import { BOUNDS } from '../model/bounds';
import { existedIn, SCHEMA_VERSION } from '../model/migrations';
import { EXPORTED_COLLECTIONS, type ExportedCollection } from '../model/records';
import { COLLECTION_NAMES } from '../text/labels';

export interface Envelope {
  version: number;
  exportedAt?: Timestamp;
  lists: Record<ExportedCollection, unknown[]>;
}

export const NOT_A_BACKUP = 'Это не резервная копия дневника';

export const FILE_BOUND_TEXT = `${BOUNDS.fileBytes / 2 ** 20} МБ`;

export function checkFileSize(bytes: number): void {
  if (bytes > BOUNDS.fileBytes) refuse(`Файл больше ${FILE_BOUND_TEXT}`);
}

function parsed(text: string): unknown {
  if (!/\S/.test(text)) refuse('Файл пуст');
  try {
    return JSON.parse(text);
  } catch {
    return refuse(
      /^\s*\{/.test(text)
        ? 'Файл обрезан или повреждён: он не читается как JSON'
        : `${NOT_A_BACKUP}: файл не в формате JSON`,
    );
  }
}

const version = number().strict().integer().min(1).required();
const list = array().strict().required();
const settings = object().strict().required();

/** Other apps' files have a `schemaVersion` too, so ours is known by having most of our collections. */
const isOurs = (file: Record<string, unknown>) =>
  EXPORTED_COLLECTIONS.filter((collection) => collection in file).length > EXPORTED_COLLECTIONS.length / 2;

/** A file must have every collection of its own version, and need not have those that came later. */
function listIn(file: Record<string, unknown>, fileVersion: number, collection: ExportedCollection): unknown[] {
  if (!existedIn(fileVersion, collection)) return [];
  const value = file[collection];
  if (collection === 'settings' && settings.isValidSync(value)) return [value];
  if (collection !== 'settings' && list.isValidSync(value)) return value;
  return refuse(`${NOT_A_BACKUP}: в файле нет части «${COLLECTION_NAMES[collection]}»`);
}

/** Checks a file's outer shape and version, leaving its records unread. */
export function openEnvelope(text: string): Envelope {
  const file = parsed(text);
  if (!isObject(file) || !isOurs(file)) refuse(NOT_A_BACKUP);
  if (!version.isValidSync(file.schemaVersion)) refuse(`${NOT_A_BACKUP}: в файле нет числа с версией формата`);
  if (file.schemaVersion > SCHEMA_VERSION) refuse('Файл создан в более новой версии');

  const fileVersion = file.schemaVersion;
  const lists = EXPORTED_COLLECTIONS.map((collection) => [collection, listIn(file, fileVersion, collection)]);
  return { version: fileVersion, exportedAt: asTimestamp(file.exportedAt), lists: Object.fromEntries(lists) };
}
