import { foldName, freeName } from '../model/names';

export const byName = (record: { name: string }): string => foldName(record.name);

/**
 * Renames records until no two have the same identity. Those that still have the name they have in `local`
 * keep it, and so does every record that clashes with no other.
 */
export function withUniqueNames<T extends { id: string; name: string }>(
  records: readonly T[],
  local: readonly T[],
  identity: (record: T) => string,
): T[] {
  const localNames = new Map(local.map(({ id, name }) => [id, name]));
  const isSettled = (record: T) => localNames.get(record.id) === record.name;
  const taken = new Set(records.filter(isSettled).map(identity));
  const clashing = new Set<T>();
  for (const record of records.filter((other) => !isSettled(other))) {
    const wanted = identity(record);
    if (taken.has(wanted)) clashing.add(record);
    taken.add(wanted);
  }
  const copies = new Map<string, number>();
  return records.map((record) => {
    if (!clashing.has(record)) return record;
    const copy = (copies.get(identity(record)) ?? 1) + 1;
    copies.set(identity(record), copy);
    const renamed = {
      ...record,
      name: freeName(record.name, (name) => taken.has(identity({ ...record, name })), copy),
    };
    taken.add(identity(renamed));
    return renamed;
  });
}
