import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';

import type { MediaCommand, MediaSessionState } from '@/services/mediaSession/mediaSession';

interface MediaNotificationProps {
  session: MediaSessionState | null;
  onCommand(command: MediaCommand): void;
}

export function MediaNotification({ session, onCommand }: MediaNotificationProps) {
  const [isInCall, setIsInCall] = useState(false);

  function toggleCall(): void {
    onCommand(
      isInCall ? { type: 'interruptionEnded' } : { type: 'interruptionBegan', isPermanent: false },
    );
    setIsInCall(!isInCall);
  }

  const transportButtons = [
    { type: 'previous', Icon: SkipBack, isEnabled: session?.timeline },
    session?.isPlaying
      ? ({ type: 'pause', Icon: Pause, isEnabled: session } as const)
      : ({ type: 'play', Icon: Play, isEnabled: session } as const),
    { type: 'next', Icon: SkipForward, isEnabled: session?.timeline },
  ] as const;

  return (
    <section>
      <h2>Media notification</h2>
      <div className="notification">
        <div className="cover">
          {session?.coverUri ? <img src={session.coverUri} alt="" /> : <Music size={20} />}
        </div>
        <div className="titles">
          <strong>{session?.title ?? 'Nothing playing'}</strong>
          <p>{session?.subtitle}</p>
        </div>
        {transportButtons.map(({ type, Icon, isEnabled }, index) => (
          <button
            key={index}
            aria-label={type}
            disabled={!isEnabled}
            onClick={() => onCommand({ type })}
          >
            <Icon size={16} fill="currentColor" />
          </button>
        ))}
      </div>
      <div className="row">
        <button onClick={toggleCall}>{isInCall ? 'End call' : 'Start call'}</button>
        <button onClick={() => onCommand({ type: 'outputDisconnected' })}>Unplug headphones</button>
      </div>
    </section>
  );
}
