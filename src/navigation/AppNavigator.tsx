import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AmbientMixerScreen } from '@/screens/ambientMixer/AmbientMixerScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { ExportsScreen } from '@/screens/export/ExportsScreen';
import { FilterEditorScreen } from '@/screens/filterEditor/FilterEditorScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { LyricsEditorScreen } from '@/screens/lyrics/LyricsEditorScreen';
import { LyricsSearchScreen } from '@/screens/lyrics/LyricsSearchScreen';
import { LyricsSyncScreen } from '@/screens/lyrics/LyricsSyncScreen';
import { NowPlayingScreen } from '@/screens/nowPlaying/NowPlayingScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TagEditorScreen } from '@/screens/tagEditor/TagEditorScreen';
import { useTheme } from '@/theme/theme';

import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

export function AppNavigator() {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen
          name="NowPlaying"
          component={NowPlayingScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="FilterEditor" component={FilterEditorScreen} />
        <Stack.Screen name="AmbientMixer" component={AmbientMixerScreen} />
        <Stack.Screen name="TagEditor" component={TagEditorScreen} />
        <Stack.Screen name="LyricsEditor" component={LyricsEditorScreen} />
        <Stack.Screen name="LyricsSearch" component={LyricsSearchScreen} />
        <Stack.Screen name="LyricsSync" component={LyricsSyncScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Exports" component={ExportsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
