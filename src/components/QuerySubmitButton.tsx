import Search from 'lucide-react-native/icons/search';

import { IconButton } from './ui/IconButton';

/** Submits an online search; it is as tall as the `QueryField` beside it. */
export function QuerySubmitButton({ onPress }: { onPress(): void }) {
  return (
    <IconButton icon={Search} label="Search" size="transport" variant="solid" onPress={onPress} />
  );
}
