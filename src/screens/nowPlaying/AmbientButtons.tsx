import { useNavigation } from '@react-navigation/native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';

export function AmbientButtons() {
  const navigation = useNavigation();
  return (
    <Button
      label="Ambient"
      icon={CloudRain}
      size="small"
      variant="neutral"
      onPress={() => navigation.navigate('AmbientMixer')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 44 } });
