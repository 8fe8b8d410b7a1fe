import pLimit from 'p-limit';

import { AppError } from '@/domain/errors';
import type { PickedDirectoryFile, PickedFile } from '@/services/mediaFiles/mediaFiles';

import { chooseFiles, uploadFile } from './fileTransfer';

const limitUploads = pLimit(4);

async function uploadPickedFile(file: File): Promise<PickedFile> {
  const { uri, name } = await limitUploads(uploadFile, file);
  return { uri, name };
}

async function cropToSquare(file: File): Promise<File> {
  const image = await createImageBitmap(file).catch(() => {
    throw new AppError('INVALID_IMAGE', `The browser cannot decode ${file.name}`);
  });
  const size = Math.min(image.width, image.height);
  const canvas = new OffscreenCanvas(size, size);
  canvas.getContext('2d')?.drawImage(image, (size - image.width) / 2, (size - image.height) / 2);
  return new File([await canvas.convertToBlob({ type: 'image/jpeg' })], 'cropped.jpg');
}

export async function pickAudioFiles(): Promise<PickedFile[]> {
  return Promise.all((await chooseFiles({ multiple: true })).map(uploadPickedFile));
}

export async function pickDirectory(): Promise<PickedDirectoryFile[] | null> {
  const files = await chooseFiles({ webkitdirectory: true });
  const uploads = files.map(async (file) => ({
    ...(await uploadPickedFile(file)),
    // The relative path starts with the picked directory and ends with the file's name.
    directoryPath: file.webkitRelativePath.split('/').slice(1, -1).join('/'),
  }));
  return files.length > 0 ? Promise.all(uploads) : null;
}

export async function pickTextFile(): Promise<PickedFile | null> {
  const [file] = await chooseFiles({ accept: '.lrc,.txt' });
  return file ? uploadPickedFile(file) : null;
}

export async function pickSquareImage(): Promise<string | null> {
  const [file] = await chooseFiles({ accept: 'image/*' });
  return file ? (await uploadFile(await cropToSquare(file))).path : null;
}
