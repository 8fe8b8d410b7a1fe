import { useNavigation } from '@react-navigation/native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';

export function ShortcutRow() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        label="Filter Editor"
        icon={SlidersHorizontal}
        size="small"
        variant="neutral"
        onPress={() => navigation.navigate('FilterEditor')}
        style={styles.button}
      />
      <Button
        label="Ambient"
        icon={CloudRain}
        size="small"
        variant="neutral"
        onPress={() => navigation.navigate('AmbientMixer')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginTop: 2 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: 44 },
});
