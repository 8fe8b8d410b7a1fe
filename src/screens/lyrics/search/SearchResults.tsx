import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { SearchFailure } from '@/components/SearchFailure';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { formatCount } from '@/domain/format';
import { useOnlineSearch } from '@/hooks/useOnlineSearch';
import { PAGE_PADDING } from '@/theme/tokens';

import { fetchLyricsResults, type LyricsQuery, type SummarizedResult } from './fetchLyricsResults';
import { ResultCard } from './ResultCard';

interface SearchResultsProps {
  query: LyricsQuery;
  onChoose(result: SummarizedResult): void;
  onRetry(): void;
  onWrite(): void;
}

export function SearchResults({ query, onChoose, onRetry, onWrite }: SearchResultsProps) {
  const state = useOnlineSearch(query, fetchLyricsResults);
  const writeButton = <Button label="Write lyrics" onPress={onWrite} />;

  if (state.status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={4} />
      </View>
    );
  }
  if (state.status === 'failed') {
    return (
      <SearchFailure errorCode={state.errorCode} onRetry={onRetry} fallbackAction={writeButton} />
    );
  }
  if (state.results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No lyrics found"
        message="Check the spelling, or try a shorter title."
      >
        {writeButton}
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
