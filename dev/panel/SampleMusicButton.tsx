import { useState } from 'react';

import { getErrorDetail } from '@/domain/errors';

interface SampleMusicButtonProps {
  queueSampleMusic(): Promise<void>;
  appWindow: Window;
}

export function SampleMusicButton({ queueSampleMusic, appWindow }: SampleMusicButtonProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [message, setMessage] = useState('');

  async function addSampleMusic(): Promise<void> {
    setIsBusy(true);
    try {
      await queueSampleMusic();
      appWindow.focus();
      setMessage('Now tap “Add music” in the app: it picks the sample tracks.');
    } catch (error) {
      setMessage(`Sample music needs the ffmpeg program. ${getErrorDetail(error)}`);
    }
    setIsBusy(false);
  }

  return (
    <section>
      <button className="primary" disabled={isBusy} onClick={addSampleMusic}>
        {isBusy ? 'Synthesizing…' : 'Add sample music'}
      </button>
      {message && <p role="status">{message}</p>}
    </section>
  );
}
