import { AppError } from '@/domain/errors';

import { ROUTES, type UploadedFile } from '../rpc/protocol';

type ChooserOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

/** Opens the browser's file chooser. Resolves to an empty list when the user cancels. */
export function chooseFiles(options: ChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function fetchFromHost(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new AppError('IO_FAILED', `${url} responded with HTTP status ${response.status}`);
  }
  return response;
}

export async function uploadFile(file: File): Promise<UploadedFile> {
  const url = `${ROUTES.uploads}?${new URLSearchParams({ name: file.name })}`;
  return (await fetchFromHost(url, { method: 'POST', body: file })).json();
}

/** Reads the file first, since the caller may delete it as soon as this resolves. */
export async function downloadFile(url: string, name: string): Promise<void> {
  const href = URL.createObjectURL(await (await fetchFromHost(url)).blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
