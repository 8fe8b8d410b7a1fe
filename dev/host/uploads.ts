import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sanitizeFileName from 'sanitize-filename';

import { createPickedFile } from '../node/nodeMediaFiles';
import type { UploadedFile } from '../rpc/protocol';

/** The same name and content give the same path, as picking a file twice on a phone does. */
export function getUploadPath(dataDirectory: string, name: string, content: Uint8Array): string {
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 16);
  return path.join(dataDirectory, 'media', hash, sanitizeFileName(name) || 'unnamed');
}

export async function storeUpload(
  dataDirectory: string,
  name: string,
  content: Uint8Array,
): Promise<UploadedFile> {
  const filePath = getUploadPath(dataDirectory, name, content);
  // An existing file may hold tags that the app has saved since.
  if (!existsSync(filePath)) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return { ...createPickedFile(filePath), name, path: filePath };
}
