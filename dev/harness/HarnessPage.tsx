import { useState } from 'react';
import appIconUrl from '../appIcon.svg';
import { ControlButton } from './controls';
import { DeviceColumn } from './DeviceColumn';
import { DeviceOutput } from './DeviceOutput';
import { GpsControls } from './GpsControls';
import type { HarnessDevice } from './HarnessDevice';
import { Inbox } from './Inbox';
import { SystemControls } from './SystemControls';

type Panel = HarnessDevice | 'inbox';

const WALKTHROUGH_STEPS = [
  ['Send Sam a job', 'Tablet: Dispatch, New job'],
  ['Lose signal', 'Phone: Airplane mode'],
  ['Start recording', 'Then GPS & more, Fly the field'],
  ['Stop and save', 'Add weather and photos'],
  ['Regain signal', 'Tablet: Records has it, once'],
];

export function HarnessPage({ devices }: { devices: HarnessDevice[] }) {
  const [panel, setPanel] = useState<Panel | null>(null);
  const togglePanel = (target: Panel) =>
    setPanel(panel === target ? null : target);
  const panelTitle =
    panel === 'inbox' ? 'Mail inbox' : `${panel?.label} controls`;
  return (
    <div className="harness">
      <header className="top-bar">
        <img src={appIconUrl} alt="" width={28} height={28} />
        <h1>Swathline</h1>
        <ol aria-label="Walkthrough">
          {WALKTHROUGH_STEPS.map(([title, instruction]) => (
            <li key={title}>
              <strong>{title}</strong>
              <small>{instruction}</small>
            </li>
          ))}
        </ol>
        <ControlButton
          icon="email-outline"
          label="Mail inbox"
          isPressed={panel === 'inbox'}
          onClick={() => togglePanel('inbox')}
        />
      </header>
      <main>
        {devices.map(device => (
          <DeviceColumn
            key={device.name}
            device={device}
            isPanelOpen={panel === device}
            onTogglePanel={() => togglePanel(device)}
          />
        ))}
      </main>
      {panel && (
        <aside key={panelTitle} aria-label={panelTitle}>
          <header className="control-row">
            <h2>{panelTitle}</h2>
            <ControlButton
              icon="close"
              label="Close"
              onClick={() => setPanel(null)}
            />
          </header>
          {panel === 'inbox' ? (
            <Inbox devices={devices} />
          ) : (
            <>
              <GpsControls device={panel} />
              <SystemControls device={panel} />
              <DeviceOutput simulator={panel.simulator} />
            </>
          )}
        </aside>
      )}
    </div>
  );
}
