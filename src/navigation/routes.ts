import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Library: undefined;
  NowPlaying: undefined;
  FilterEditor: undefined;
  AmbientMixer: undefined;
  TagEditor: { trackId: string };
  LyricsEditor: { trackId: string };
  LyricsSearch: { trackId: string };
  LyricsSync: { trackId: string };
  Export: { trackId: string };
  Exports: undefined;
  Settings: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- See above.
    interface RootParamList extends RouteParameters {}
  }
}
