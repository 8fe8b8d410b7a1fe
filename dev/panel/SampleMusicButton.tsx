import { useState } from 'react';

import { getErrorDetail } from '@/domain/errors';

export function SampleMusicButton({ appWindow }: { appWindow: Window }) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function addSampleMusic(): Promise<void> {
    setIsBusy(true);
    setErrorMessage('');
    try {
      await appWindow.importSampleMusic();
    } catch (error) {
      setErrorMessage(`Check that the ffmpeg program is installed. ${getErrorDetail(error)}`);
    }
    setIsBusy(false);
  }

  return (
    <section>
      <button className="primary" disabled={isBusy} onClick={addSampleMusic}>
        {isBusy ? 'Synthesizing…' : 'Add sample music'}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
