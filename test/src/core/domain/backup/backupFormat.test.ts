import { decodeBackup, encodeBackup, MAX_BACKUP_BYTES } from '@/src/core/domain/backup/backupFormat';
import { FULL_BACKUP, FULL_LIBRARY } from '@/test/support/libraries';

const CONTENT = encodeBackup(FULL_BACKUP);
const JSON_VALUE = JSON.parse(Buffer.from(CONTENT).toString());
const INDENTED = JSON.stringify(JSON_VALUE, null, 2);

function encodeWithChanges(changes: object) {
  return Buffer.from(JSON.stringify({ ...JSON_VALUE, ...changes }));
}

function encodeWithLibrary(changes: object) {
  return encodeWithChanges({ library: { ...FULL_LIBRARY, ...changes } });
}

function expectRefusal(content: Uint8Array, reason: string) {
  expect(() => decodeBackup(content)).toThrow(expect.objectContaining({ reason }));
}

it.each([
  ['a byte-order mark', `\uFEFF${JSON.stringify(JSON_VALUE)}`],
  ['CRLF line ends', INDENTED.replaceAll('\n', '\r\n')],
  ['tabs and surrounding blank lines', `\n\n${JSON.stringify(JSON_VALUE, null, '\t')}\n\n`],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(JSON_VALUE).reverse()))],
  [
    'escaped non-ASCII text',
    INDENTED.replace(/[^\n -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
  ['an unknown key', JSON.stringify({ ...JSON_VALUE, comment: 'spare copy' })],
])('decodes a file with %s to the same backup', (_, text) => {
  expect(decodeBackup(Buffer.from(text))).toEqual(FULL_BACKUP);
});

it('refuses a file cut at any byte after its format name as truncated', () => {
  for (let byteCount = Buffer.from(CONTENT).indexOf(','); byteCount < CONTENT.byteLength; byteCount += 1) {
    expectRefusal(CONTENT.subarray(0, byteCount), 'truncated');
  }
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['an image', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['other JSON', Buffer.from('{"version":1}')],
  ['JSON null', Buffer.from('null')],
])('refuses %s as not a backup', (_, content) => {
  expectRefusal(content, 'notBackup');
});

it('refuses invalid UTF-8 instead of garbling a reflection', () => {
  const content = Buffer.from(CONTENT);
  content[content.indexOf('Ease')] = 0xe9;
  expectRefusal(content, 'truncated');
});

it('names a newer version even when its records have another shape', () => {
  expectRefusal(encodeWithChanges({ version: 2, library: [] }), 'newerVersion');
});

it('refuses more than 50 MB', () => {
  expectRefusal(new Uint8Array(MAX_BACKUP_BYTES + 1), 'tooLarge');
});

it.each([
  ['an ayah that does not exist', { bookmarks: [{ ...FULL_LIBRARY.bookmarks[0], ayah: 287 }] }],
  [
    'two bookmarks on one ayah',
    { bookmarks: [FULL_LIBRARY.bookmarks[0], { ...FULL_LIBRARY.bookmarks[0], id: 'other' }] },
  ],
  ['a repeated id', { reflections: [FULL_LIBRARY.reflections[0], FULL_LIBRARY.reflections[0]] }],
  ['an overlong reflection', { reflections: [{ ...FULL_LIBRARY.reflections[0], body: 'a'.repeat(5001) }] }],
  ['a missing list', { khatmaPlans: undefined }],
  ['an unknown time zone', { prayerSettings: { ...FULL_LIBRARY.prayerSettings, timezone: 'Nowhere/Else' } }],
])('refuses a library with %s as corrupt', (_, changes) => {
  expectRefusal(encodeWithLibrary(changes), 'corrupt');
});
