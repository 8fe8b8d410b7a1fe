import { Text } from 'react-native';

import type { Services } from '@/services/services';

export function App(_props: { services: Services }) {
  return <Text>Undertone</Text>;
}
