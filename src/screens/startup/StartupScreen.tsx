import DatabaseZap from 'lucide-react-native/icons/database-zap';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { getErrorMessage } from '@/domain/errorMessages';
import { LibraryHeader } from '@/screens/library/LibraryHeader';

export function StartupScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  return (
    <Screen>
      <LibraryHeader />
      {error ? (
        <EmptyState
          isError
          icon={DatabaseZap}
          title="Your library couldn’t be opened"
          message={getErrorMessage(error)}
        >
          <Button label="Try again" variant="solid" onPress={onRetry} />
        </EmptyState>
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
