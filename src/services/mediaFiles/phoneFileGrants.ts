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

export function createPhoneFileGrants(): Pick<MediaFiles, 'retainFile' | 'releaseFile'> {
  // Concurrent calls would each see the same free slot.
  const runExclusively = pLimit(1);
  let cachedGrantUris: Set<string> | null = null;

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
    const treeUri = TREE_URI_PATTERN.exec(uri)?.[0];
    if (treeUri && (await persistGrant(treeUri, getSystemGrantLimit()))) {
      return uri;
    }
    const permanentUri = await NativeMediaFiles.getPermanentUri(uri);
    if (permanentUri || treeUri) {
      return permanentUri ?? null;
    }
    const maxGrantCount = getSystemGrantLimit() - RESERVED_DIRECTORY_GRANT_COUNT;
    return (await persistGrant(uri, maxGrantCount)) ? uri : null;
  }

  /** A directory grant is never released, since other tracks may depend on it. */
  async function releaseFile(uri: string): Promise<void> {
    const grantUris = await getGrantUris();
    if (grantUris.has(uri)) {
      await NativeMediaFiles.releaseGrant(uri);
      grantUris.delete(uri);
    }
  }

  return {
    retainFile: (uri) => runExclusively(retainFile, uri).catch(throwFileError),
    releaseFile: (uri) => runExclusively(releaseFile, uri).catch(throwFileError),
  };
}
