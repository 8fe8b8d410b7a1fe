import { Platform } from 'react-native';
import pLimit from 'p-limit';
import NativeMediaFiles from '../../../specs/NativeMediaFiles';
import { throwFileError } from '../phoneErrors';
import type { MediaFiles } from './mediaFiles';

/** Matches the part of an Android document URI that names the picked directory. */
const TREE_URI_PATTERN = /^content:\/\/[^/]+\/tree\/[^/]+/;
/** Kept free of single files, since one directory grant covers any number of them. */
const RESERVED_DIRECTORY_GRANT_COUNT = 32;

/** Past this count Android silently drops the oldest persisted grants. */
function getSystemGrantLimit(): number {
  return Number(Platform.Version) >= 30 ? 512 : 128;
}

function getTreeUri(uri: string): string | undefined {
  return TREE_URI_PATTERN.exec(uri)?.[0];
}

export function createPhoneFileGrants(): Pick<MediaFiles, 'retainFile' | 'releaseFile'> {
  // Concurrent calls would each see the same free slot.
  const runExclusive = pLimit(1);
  let cachedGrantUris: Set<string> | null = null;
  // Includes the files of a running import, which the library does not list yet.
  const retainedTreeFileUris = new Set<string>();

  async function getGrantUris(): Promise<Set<string>> {
    cachedGrantUris ??= new Set(await NativeMediaFiles.listPersistedGrants());
    return cachedGrantUris;
  }

  async function persistGrant(uri: string, maxGrantCount: number): Promise<boolean> {
    const grantUris = await getGrantUris();
    const isWithinLimit = grantUris.has(uri) || grantUris.size < maxGrantCount;
    // A known grant is persisted again, because the provider may have revoked it since.
    const isPersisted = isWithinLimit && (await NativeMediaFiles.persistGrant(uri));
    if (isPersisted) {
      grantUris.add(uri);
    }
    return isPersisted;
  }

  async function retainFile(uri: string): Promise<string | null> {
    // Such a file would be transferred in full each time that it is opened.
    if (await NativeMediaFiles.isStreamOnly(uri)) {
      return null;
    }
    const treeUri = getTreeUri(uri);
    if (treeUri && (await persistGrant(treeUri, getSystemGrantLimit()))) {
      retainedTreeFileUris.add(uri);
      return uri;
    }
    const permanentUri = await NativeMediaFiles.getPermanentUri(uri);
    if (permanentUri || treeUri) {
      return permanentUri ?? null;
    }
    const maxGrantCount = getSystemGrantLimit() - RESERVED_DIRECTORY_GRANT_COUNT;
    return (await persistGrant(uri, maxGrantCount)) ? uri : null;
  }

  async function releaseGrant(uri: string): Promise<void> {
    const grantUris = await getGrantUris();
    if (grantUris.has(uri)) {
      await NativeMediaFiles.releaseGrant(uri);
      grantUris.delete(uri);
    }
  }

  async function releaseFile(uri: string, remainingUris?: string[]): Promise<void> {
    const treeUri = getTreeUri(uri);
    if (!treeUri) {
      return releaseGrant(uri);
    }
    retainedTreeFileUris.delete(uri);
    const isBelowTree = (otherUri: string) => getTreeUri(otherUri) === treeUri;
    if (remainingUris && ![...remainingUris, ...retainedTreeFileUris].some(isBelowTree)) {
      await releaseGrant(treeUri);
    }
  }

  return {
    retainFile: (uri) => runExclusive(retainFile, uri).catch(throwFileError),
    releaseFile: (uri, remainingUris) =>
      runExclusive(releaseFile, uri, remainingUris).catch(throwFileError),
  };
}
