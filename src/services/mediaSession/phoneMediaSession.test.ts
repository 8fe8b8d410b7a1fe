import { createFakeDisk } from '@test/fakes/fakeDisk';
import { createFakeFileSystem } from '@test/fakes/fakeFileSystem';
import { emitEvent, Event, player, resetPlayer, system } from '@test/fakes/phone/fakeTrackPlayer';
import { setPlatform } from '@test/fakes/phone/setPlatform';
import { createPhoneMediaSession } from './phoneMediaSession';

jest.mock('react-native-track-player', () => require('@test/fakes/phone/fakeTrackPlayer'));
jest.mock('./phoneSilentFile', () => ({
  writeSilentFile: async (_fileSystem, durationMs) => `file:///silence-${durationMs}ms.wav`,
}));
jest.useFakeTimers();

const PLAYING = {
  title: 'Low Sun',
  subtitle: 'Émile',
  coverUri: 'file:///covers/a.jpg',
  timeline: { durationMs: 180_000, positionMs: 12_500, speed: 0.8 },
  isPlaying: true,
};
const PAUSED = { ...PLAYING, isPlaying: false };
const AMBIENT = { title: 'Rain', subtitle: '', coverUri: null, timeline: null, isPlaying: true };
const CALL_BEGAN = { type: 'interruptionBegan', isPermanent: false };

function createSession(platform) {
  setPlatform(platform);
  const session = createPhoneMediaSession(createFakeFileSystem(createFakeDisk()));
  const commands = [];
  session.onCommand((command) => commands.push(command));
  return { session, commands };
}

async function createPlayingSession(platform) {
  const { session, commands } = createSession(platform);
  await session.setState(PLAYING);
  return { session, commands };
}

function deliverEvents() {
  return jest.advanceTimersByTimeAsync(1);
}

beforeEach(resetPlayer);

describe.each(['android', 'ios'])('createPhoneMediaSession on %s', (platform) => {
  it('plays a placeholder with the duration, position and speed of the track', async () => {
    await createPlayingSession(platform);

    expect(player).toMatchObject({
      track: { url: 'file:///silence-180000ms.wav' },
      nowPlaying: { title: 'Low Sun', artist: 'Émile', artwork: 'file:///covers/a.jpg' },
      positionSeconds: 12.5,
      rate: 0.8,
      playWhenReady: true,
    });
  });

  it('offers previous, next and seek for a track', async () => {
    await createPlayingSession(platform);

    expect(player.options.capabilities).toEqual(['previous', 'play', 'pause', 'next', 'seek']);
  });

  it('shows ambient sound with no timeline and only play and pause', async () => {
    const { session } = await createPlayingSession(platform);

    await session.setState(AMBIENT);

    expect(player).toMatchObject({
      options: { capabilities: ['play', 'pause'] },
      nowPlaying: { title: 'Rain', duration: 0, isLiveStream: true },
      rate: 1,
    });
  });

  it('seeks without loading the same track again', async () => {
    const { session } = await createPlayingSession(platform);

    await session.setState({ ...PLAYING, timeline: { ...PLAYING.timeline, positionMs: 90_000 } });

    expect(player).toMatchObject({ positionSeconds: 90, loadCount: 1 });
  });

  it('shows the next track', async () => {
    const { session } = await createPlayingSession(platform);

    await session.setState({ ...PLAYING, title: 'High Moon' });

    expect(player.nowPlaying.title).toBe('High Moon');
  });

  it('keeps playing when the placeholder reaches its end', async () => {
    await createPlayingSession(platform);

    system.reachEndOfTrack();

    expect(player).toMatchObject({ hasEnded: false, playWhenReady: true });
  });

  it('leaves the audio focus to other apps until something plays', async () => {
    const { session } = createSession(platform);

    await session.setState(PAUSED);

    expect(player).toMatchObject({ hasAudioFocus: false, nowPlaying: null });
  });

  it('removes the session', async () => {
    const { session } = await createPlayingSession(platform);

    await session.setState(null);

    expect(player).toMatchObject({ playWhenReady: false, nowPlaying: null });
  });

  it('shows a removed session again', async () => {
    const { session } = await createPlayingSession(platform);
    await session.setState(null);

    await session.setState(PLAYING);

    expect(player).toMatchObject({ playWhenReady: true, nowPlaying: { title: 'Low Sun' } });
  });

  it('applies states in call order', async () => {
    const { session } = createSession(platform);

    await Promise.all([session.setState(PLAYING), session.setState(PAUSED)]);

    expect(player.playWhenReady).toBe(false);
  });

  it('uses the native player that a reloaded bundle left behind', async () => {
    player.isSetUp = true;

    await createPlayingSession(platform);

    expect(player.playWhenReady).toBe(true);
  });

  it.each([
    [Event.RemotePlay, undefined, { type: 'play' }],
    [Event.RemotePause, undefined, { type: 'pause' }],
    [Event.RemoteNext, undefined, { type: 'next' }],
    [Event.RemotePrevious, undefined, { type: 'previous' }],
    [Event.RemoteSeek, { position: 61.25 }, { type: 'seek', positionMs: 61_250 }],
  ])('translates %s', async (event, payload, expectedCommand) => {
    const { commands } = await createPlayingSession(platform);

    emitEvent(event, payload);
    await deliverEvents();

    expect(commands).toEqual([expectedCommand]);
  });

  it('does not report its own pause', async () => {
    const { session, commands } = await createPlayingSession(platform);

    await session.setState(PAUSED);
    await jest.runAllTimersAsync();

    expect(commands).toEqual([]);
  });

  it('does not report its own pause when the event arrives after the next play', async () => {
    const { session, commands } = await createPlayingSession(platform);

    await session.setState(PAUSED);
    await session.setState(PLAYING);
    await jest.runAllTimersAsync();

    expect(commands).toEqual([]);
  });

  it('reports the start and the end of each call', async () => {
    const { commands } = await createPlayingSession(platform);

    [system.beginCall, system.endCall, system.beginCall].forEach((action) => action());
    await deliverEvents();

    expect(commands).toEqual([CALL_BEGAN, { type: 'interruptionEnded' }, CALL_BEGAN]);
  });

  it('reports another player as a permanent interruption', async () => {
    const { commands } = await createPlayingSession(platform);

    system.startOtherPlayer();
    await deliverEvents();

    expect(commands).toEqual([{ type: 'interruptionBegan', isPermanent: true }]);
  });
});

describe('createPhoneMediaSession on Android only', () => {
  it('reports a pause by the system as a disconnected output', async () => {
    const { commands } = await createPlayingSession('android');

    system.pausePlayer();
    await deliverEvents();

    expect(commands).toEqual([{ type: 'outputDisconnected' }]);
  });

  it('reports a request to duck as an interruption', async () => {
    const { commands } = await createPlayingSession('android');

    system.requestDucking();
    await deliverEvents();

    expect(commands).toEqual([CALL_BEGAN]);
  });

  it.each([
    [3600, 'a call', system.beginCall],
    [5, 'another player', system.startOtherPlayer],
    [5, 'the user', () => {}],
  ])('stays in the foreground for %i s when paused by %s', async (seconds, _cause, action) => {
    const { session } = await createPlayingSession('android');
    action();
    await deliverEvents();

    await session.setState(PAUSED);

    expect(player.options.android.stopForegroundGracePeriod).toBe(seconds);
  });

  it('does not take the audio focus back by pausing', async () => {
    const { session } = await createPlayingSession('android');
    system.startOtherPlayer();
    await deliverEvents();

    await session.setState(PAUSED);

    expect(player).toMatchObject({ hasAudioFocus: false, playWhenReady: false });
  });

  it('takes the audio focus back by playing', async () => {
    const { session } = createSession('android');
    await session.setState(AMBIENT);
    system.startOtherPlayer();
    await deliverEvents();

    await session.setState(AMBIENT);

    expect(player.hasAudioFocus).toBe(true);
  });

  it('retries a setup that was refused in the background', async () => {
    player.isAppInBackground = true;
    const { session } = createSession('android');
    await expect(session.setState(PLAYING)).rejects.toMatchObject({ name: 'AppError' });
    player.isAppInBackground = false;

    await session.setState(PLAYING);

    expect(player.playWhenReady).toBe(true);
  });
});

describe('createPhoneMediaSession on iOS only', () => {
  it('sets the player up before anything plays', async () => {
    createSession('ios');

    await deliverEvents();

    expect(player.isSetUp).toBe(true);
  });

  it('interrupts at once when the system pauses the player', async () => {
    const { commands } = await createPlayingSession('ios');

    system.pausePlayer();
    await deliverEvents();

    expect(commands).toEqual([CALL_BEGAN]);
  });

  it('reports a disconnected output when no call explains the pause', async () => {
    const { commands } = await createPlayingSession('ios');

    system.pausePlayer();
    await jest.runAllTimersAsync();

    expect(commands).toEqual([CALL_BEGAN, { type: 'outputDisconnected' }]);
  });

  it.each([
    ['before', [system.pausePlayer, system.beginCall]],
    ['after', [system.beginCall, system.pausePlayer]],
  ])('reports only the call when its pause comes %s its notice', async (_order, actions) => {
    const { commands } = await createPlayingSession('ios');

    for (const action of actions) {
      action();
      await deliverEvents();
    }
    await jest.runAllTimersAsync();

    expect(commands).toEqual([CALL_BEGAN]);
  });

  it('does not report the disconnection after the user has resumed', async () => {
    const { session, commands } = await createPlayingSession('ios');
    system.pausePlayer();
    await deliverEvents();

    await session.setState(PLAYING);
    await jest.runAllTimersAsync();

    expect(commands).toEqual([CALL_BEGAN]);
  });
});
