/** At 4 bytes per code point, this keeps a name within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 56;

/** Converts the user's `title` to a file name that is valid on iOS, Android and Windows. */
export function createFileName(title: string, extension: string): string {
  const baseName = [...title.replace(/[^\p{L}\p{M}\p{N}+-]+/gu, '_')]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^_|_$/g, '');
  return `${baseName || 'export'}.${extension}`;
}
