import { decodeCatalog, pageKeysOf } from './catalog';
import { damageOf, type Damage } from './damage';
import type { PageGroup } from './pageGroups';
import { decodePageOf, type Page } from './pages';
import { SecondCopy } from './secondCopy';
import { sameData } from '../domain/lib/objects';

export interface CheckedPage {
  /** With whatever could be salvaged. */
  page: Page;
  damage?: Damage;
}

interface Sources {
  copy: SecondCopy;
  /** The journal was lost, so any page may belong to half of a commit. */
  mayBeTorn: boolean;
}

const NO_PAGE = { records: [], revision: 0, isOld: false, isSound: true, isProven: true };

/** Decodes a page's text, as `tryGet` gives it, and holds it against the second copy wherever there is doubt. */
export async function checkPage(
  group: PageGroup,
  key: string,
  text: string | null | undefined,
  { copy, mayBeTorn }: Sources,
): Promise<CheckedPage> {
  const decoded = decodePageOf(group, text);
  const { records, revision, isOld, isProven } = decoded ?? NO_PAGE;
  const page = { key, records, revision, isOld };
  const isSound = decoded?.isSound;
  const isCopied = copy.holds(key, revision);
  if (isSound && isProven && isCopied && !mayBeTorn) return { page };

  const copyText = copy.keys.has(key) || !isSound ? await copy.read(key) : null;
  if (isSound && copyText === text) {
    copy.confirm(key, revision);
    return { page };
  }
  const copied = decodePageOf(group, copyText);
  if (!isSound) return { page, damage: { ...damageOf(key, text, group), copied } };
  if (copied && copied.revision > revision) return { page, damage: { key, group, kind: 'outdated', copied } };
  if (sameData(copied?.records, records)) return { page };
  // With no checksum, only a copy that was once found equal can show that a page has changed.
  if (isCopied && copied?.isSound && !mayBeTorn) return { page, damage: { ...damageOf(key, text, group), copied } };
  if (!mayBeTorn) return { page };

  const copyCatalog = copy.isWhole ? decodeCatalog(copy.catalogText ?? '') : undefined;
  if (!copyCatalog && !copy.isInDoubt) return { page };
  const wasThere = !copyCatalog || pageKeysOf(copyCatalog, group).includes(key);
  return { page, damage: { key, group, kind: 'interrupted', copied: wasThere ? copied : NO_PAGE } };
}
