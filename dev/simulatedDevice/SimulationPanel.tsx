import { type CSSProperties, useEffect, useState } from 'react';
import type { MemoryNetwork } from '../fakes/memoryNetwork';
import type { SimulatedDevice } from './simulatedDevice';
import type { Simulation } from './simulation';

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  right: 0,
  padding: '1px 8px',
  borderBottomLeftRadius: 8,
  background: '#3b3660',
  color: 'white',
  font: '11px system-ui',
};

const CONTROLS_STYLE: CSSProperties = { display: 'grid', gap: 6, padding: '8px 0', fontSize: 13 };

function Toggle({ label, onChange }: { label: string; onChange: (isChecked: boolean) => void }) {
  return (
    <label>
      <input type="checkbox" onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

function Controls({ device, network }: { device: SimulatedDevice; network: MemoryNetwork }) {
  const [code, setCode] = useState('');
  const [message, setMessage] = useState('');
  const { setConditions } = network;
  return (
    <div style={CONTROLS_STYLE}>
      <input
        placeholder="Code from the app"
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
      <button onClick={() => device.enterCode(code).then(setMessage)}>Submit that code</button>
      <button onClick={() => device.showCode().then(setMessage)}>Show its own code</button>
      <button onClick={() => device.addExperiment().then(setMessage)}>Add an experiment</button>
      <button onClick={() => device.renameExperiments().then(setMessage)}>
        Rename experiments
      </button>
      <output>{message}</output>
      <Toggle label="No network" onChange={(isOffline) => setConditions({ isOffline })} />
      <Toggle
        label="Discovery blocked"
        onChange={(isDiscoveryBlocked) => setConditions({ isDiscoveryBlocked })}
      />
      <Toggle
        label="Permission denied"
        onChange={(isPermissionDenied) => setConditions({ isPermissionDenied })}
      />
      <Toggle label="Older app version" onChange={(isOutdated) => device.setOutdated(isOutdated)} />
    </div>
  );
}

/** The simulated device's controls. They appear, collapsed, once the app has used the network. */
export function SimulationPanel({ simulation }: { simulation: Simulation }) {
  const [device, setDevice] = useState<SimulatedDevice | null>(null);
  useEffect(() => {
    void simulation.device.then(setDevice);
  }, [simulation]);
  if (!device) return null;
  return (
    <details id="simulation-panel" style={PANEL_STYLE}>
      <summary>Simulated tablet</summary>
      <Controls device={device} network={simulation.network} />
    </details>
  );
}
