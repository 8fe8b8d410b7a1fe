import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { getErrorCodeMessage } from '@/domain/errorMessages';
import type { ErrorCode } from '@/domain/errors';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

interface SearchFailureProps {
  errorCode: ErrorCode;
  onRetry(): void;
  /** Replaces Retry in a build that has no endpoint. */
  fallbackAction: ReactNode;
}

export function SearchFailure({ errorCode, onRetry, fallbackAction }: SearchFailureProps) {
  const message = getErrorCodeMessage(errorCode);
  if (errorCode === 'ENDPOINT_NOT_CONFIGURED') {
    return (
      <EmptyState icon={CloudOff} title="Search isn’t available" message={message}>
        {fallbackAction}
      </EmptyState>
    );
  }
  const content =
    errorCode === 'NO_CONNECTION'
      ? { icon: WifiOff, title: message, message: 'Check your connection, then try again.' }
      : { icon: CircleAlert, title: 'The search failed', message, isError: true };
  return (
    <EmptyState {...content}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
