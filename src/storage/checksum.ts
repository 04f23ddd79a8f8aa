const FIELD = ',"checksum":';

/** A multiplicative hash, two characters a step. Each step can be reversed, so any one changed character shows. */
export function checksumOf(text: string, end: number): number {
  let hash = end % 2 === 0 ? end : end ^ (text.charCodeAt(end - 1) << 16);
  for (let index = 1; index < end; index += 2) {
    const pair = text.charCodeAt(index - 1) | (text.charCodeAt(index) << 16);
    hash = Math.imul(((hash << 13) | (hash >>> 19)) ^ pair, 0x9e3779b1);
  }
  return hash;
}

/** A JSON object's text with the checksum of all but its closing brace as a last field. */
export const withChecksum = (json: string, checksum = checksumOf(json, json.length - 1)): string =>
  `${json.slice(0, -1)}${FIELD}${checksum}}`;

/** From this schema version on, nothing is stored without a checksum. */
const ALWAYS_SUMMED = 4;

/** Whether a page or a catalog of this version was stored without a checksum. Both then end in a list. */
export const predatesChecksums = (text: string, version: number): boolean =>
  version < ALWAYS_SUMMED && text.endsWith(']}');

/** Whether a text is exactly as `withChecksum` left it. */
export function isIntact(text: string): boolean {
  const end = text.lastIndexOf(FIELD);
  return end > 0 && text.slice(end) === `${FIELD}${checksumOf(text, end)}}`;
}
