import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useConfirm } from '@/components/ui/ConfirmationProvider';
import { getErrorCodeMessage, getErrorMessage } from '@/domain/errorMessages';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { isJobActive } from '@/domain/exportJob';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { TagChanges } from '@/services/audioEngine/audioEngine';

/** The failures after which an edited copy is offered, with the cause that the offer names. */
const COPY_OFFER_CAUSES: Partial<Record<ErrorCode, string>> = {
  FILE_READ_ONLY: getErrorCodeMessage('FILE_READ_ONLY'),
  DRM_PROTECTED: getErrorCodeMessage('DRM_PROTECTED'),
  TAG_WRITE_FAILED: 'This file’s tags can’t be changed safely.',
  IO_FAILED: 'This file couldn’t be written.',
  DISK_FULL: 'There wasn’t enough storage to change this file.',
};

const COPY_OFFER =
  'Undertone can keep its own copy with your changes. The track will play from that copy, with its effect, segments and lyrics.';

/** Saves `changes`, then closes the screen. After a failure the screen stays, with its edits. */
export function useTagSave(track: Track, changes: TagChanges) {
  const { tags, exports } = useStores();
  const confirm = useConfirm();
  const { showToast, showError } = useToasts();
  const [isSaving, setIsSaving] = useState(false);
  const isExporting = useStore(exports, ({ jobs }) =>
    jobs.some((job) => job.trackId === track.id && isJobActive(job)),
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Set at once, unlike `isSaving`, so that a second tap in the same frame sees it.
  const activeSave = useRef<AbortController | null>(null);
  const hasChanges = Object.keys(changes).length > 0;
  const closeScreen = useUnsavedChangesGuard(
    hasChanges,
    isSaving && !isExporting
      ? 'Your changes are being saved. If that fails after you leave, they will be lost.'
      : 'Your edits will be lost. The music file and its tags stay as they are.',
  );

  useEffect(() => () => activeSave.current?.abort(), []);

  async function runWhileBusy<Result>(save: () => Promise<Result>): Promise<Result> {
    setIsSaving(true);
    try {
      return await save();
    } finally {
      setIsSaving(false);
    }
  }

  /** Resolves to the message that reports the result, or to null when the user declines a copy. */
  async function saveOrOfferCopy(signal: AbortSignal): Promise<string | null> {
    try {
      await runWhileBusy(() => tags.saveTags(track.id, changes, signal));
      return 'Tags saved';
    } catch (error) {
      const cause = COPY_OFFER_CAUSES[getErrorCode(error)];
      if (cause === undefined || signal.aborted) {
        throw error;
      }
      const message = `${cause} ${COPY_OFFER}`;
      if (
        !(await confirm({ title: 'Save an edited copy?', message, confirmLabel: 'Save a copy' }))
      ) {
        return null;
      }
    }
    const { hasTags } = await runWhileBusy(() => tags.saveEditedCopy(track.id, changes, signal));
    return hasTags ? 'Saved as an edited copy' : 'Saved. Other apps won’t see these changes.';
  }

  async function saveChanges() {
    if (activeSave.current) {
      return;
    }
    activeSave.current = new AbortController();
    const { signal } = activeSave.current;
    Keyboard.dismiss();
    setErrorMessage(null);
    try {
      const resultMessage = await saveOrOfferCopy(signal);
      if (resultMessage !== null) {
        showToast(resultMessage);
        if (!signal.aborted) {
          closeScreen();
        }
        // Stays set, because the screen takes taps while it slides away.
        return;
      }
    } catch (error) {
      if (!signal.aborted) {
        setErrorMessage(getErrorMessage(error));
      } else if (getErrorCode(error) !== 'CANCELLED') {
        showError(error);
      }
    }
    activeSave.current = null;
  }

  return { hasChanges, isSaving, isWaiting: isSaving && isExporting, errorMessage, saveChanges };
}
