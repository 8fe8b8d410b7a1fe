import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { getErrorCodeMessage } from '@/domain/errorMessages';
import type { ErrorCode } from '@/domain/errors';
import { formatCount } from '@/domain/format';
import { PAGE_PADDING } from '@/theme/tokens';

import { ResultCard } from './ResultCard';
import type { SearchState, SummarizedResult } from './useLyricsSearch';

interface SearchActions {
  onRetry(): void;
  onWrite(): void;
}

function SearchFailure({ errorCode, onRetry, onWrite }: SearchActions & { errorCode: ErrorCode }) {
  const message = getErrorCodeMessage(errorCode);
  if (errorCode === 'ENDPOINT_NOT_CONFIGURED') {
    return (
      <EmptyState icon={CloudOff} title="Search isn’t available" message={message}>
        <Button label="Write lyrics" onPress={onWrite} />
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

interface SearchResultsProps extends SearchActions {
  state: SearchState;
  onChoose(result: SummarizedResult): void;
}

export function SearchResults({ state, onChoose, ...actions }: SearchResultsProps) {
  if (state.status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={4} />
      </View>
    );
  }
  if (state.status === 'failed') {
    return <SearchFailure errorCode={state.errorCode} {...actions} />;
  }
  if (state.results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No lyrics found"
        message="Check the spelling, or try a shorter title."
      >
        <Button label="Write lyrics" onPress={actions.onWrite} />
      </EmptyState>
    );
  }
  return (
    <Section label={formatCount(state.results.length, 'result')}>
      {state.results.map((result, index) => (
        <ResultCard key={index} result={result} onPress={() => onChoose(result)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ skeleton: { marginHorizontal: -PAGE_PADDING } });
