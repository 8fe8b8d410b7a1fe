import type { BirpcReturn } from 'birpc';

import type { NetworkMode } from '@test/fakes/fakeNetwork';

import type { ControlEvents, ControlFunctions, HostState } from '../rpc/protocol';
import { MediaNotification } from './MediaNotification';
import { SampleMusicButton } from './SampleMusicButton';

interface PanelProps {
  state: HostState;
  host: BirpcReturn<ControlFunctions, ControlEvents>;
  appWindow: Window;
}

interface ChoiceProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

const NETWORK_OPTIONS: [NetworkMode, string][] = [
  ['success', 'Online'],
  ['delay', 'Slow'],
  ['offline', 'Offline'],
  ['httpError', 'HTTP error'],
];
const PERMISSION_OPTIONS: [boolean, string][] = [
  [true, 'Granted'],
  [false, 'Denied'],
];

function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <section>
      <h2>{label}</h2>
      <div className="choice" role="group" aria-label={label}>
        {options.map(([option, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={option === value}
            onClick={() => onChange(option)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </section>
  );
}

export function Panel({ state, host, appWindow }: PanelProps) {
  return (
    <>
      <header>
        <h1>Undertone</h1>
        <p>Development preview. These controls stand in for the phone and the network.</p>
      </header>
      {state.engineNotice && (
        <p className="notice" role="alert">
          <strong>No sound, tag saving or export.</strong> {state.engineNotice}
        </p>
      )}
      <SampleMusicButton appWindow={appWindow} />
      <Choice
        label="Network"
        options={NETWORK_OPTIONS}
        value={state.modes.networkMode}
        onChange={(networkMode) => host.setModes({ networkMode })}
      />
      <Choice
        label="Media permission"
        options={PERMISSION_OPTIONS}
        value={state.modes.isPermissionGranted}
        onChange={(isPermissionGranted) => host.setModes({ isPermissionGranted })}
      />
      <MediaNotification session={state.mediaSession} onCommand={host.sendMediaCommand} />
      <button onClick={() => appWindow.location.reload()}>Restart app</button>
    </>
  );
}
