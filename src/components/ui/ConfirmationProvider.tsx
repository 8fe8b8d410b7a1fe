import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import { Dialog } from './Dialog';

export interface ConfirmationOptions {
  title: string;
  /** Says what is lost and what stays. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmationOptions) => Promise<boolean>;

interface Confirmation extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
  /** Null while the dialog is open. */
  answer: boolean | null;
}

const ConfirmationContext = createContext<Confirm>(() => Promise.resolve(false));

/** Returns a function that asks the user, and resolves to the answer once the dialog is gone. */
export function useConfirm(): Confirm {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setConfirmation({ ...options, resolve, answer: null })),
    [],
  );
  const setAnswer = (answer: boolean) =>
    setConfirmation(confirmation && { ...confirmation, answer });

  return (
    <ConfirmationContext value={confirm}>
      {children}
      {confirmation && (
        <Dialog
          isOpen={confirmation.answer === null}
          title={confirmation.title}
          message={confirmation.message}
          onClose={() => setAnswer(false)}
          onClosed={() => confirmation.resolve(confirmation.answer === true)}
          buttons={[
            {
              label: confirmation.cancelLabel ?? 'Cancel',
              variant: 'neutral',
              onPress: () => setAnswer(false),
            },
            {
              label: confirmation.confirmLabel,
              variant: confirmation.isDestructive ? 'danger' : 'solid',
              onPress: () => setAnswer(true),
            },
          ]}
        />
      )}
    </ConfirmationContext>
  );
}
