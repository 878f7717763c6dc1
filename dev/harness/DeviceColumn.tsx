import { useState } from 'react';
import { useDeviceState } from '../simulator/useDeviceState';
import { ControlButton } from './controls';
import { DeviceFrame } from './DeviceFrame';
import type { HarnessDevice } from './HarnessDevice';

interface DeviceColumnProps {
  device: HarnessDevice;
  isPanelOpen: boolean;
  onTogglePanel(): void;
}

export function DeviceColumn({
  device,
  isPanelOpen,
  onTogglePanel,
}: DeviceColumnProps) {
  const { simulator, screenSize } = device;
  const { isAirplaneMode, isSlowLink, isForeground, isAppRunning } =
    useDeviceState(simulator, [
      'isAirplaneMode',
      'isSlowLink',
      'isForeground',
      'isAppRunning',
    ]);
  const [isRotated, setIsRotated] = useState(false);
  const [isDark, setIsDark] = useState(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const size = isRotated
    ? { width: screenSize.height, height: screenSize.width }
    : screenSize;
  return (
    <section
      className="device-column"
      aria-label={device.label}
      style={{ flexGrow: size.width }}
    >
      <header className="toolbar">
        <h2>{device.label}</h2>
        <select
          aria-label="Sign in as"
          value=""
          onChange={event => device.signIn(event.target.value)}
        >
          <option value="" disabled>
            Sign in as…
          </option>
          {device.environment.logins.map(({ key, name, role }) => (
            <option key={key} value={key}>
              {name}, {role}
            </option>
          ))}
        </select>
        <ControlButton
          icon="tune-variant"
          label="GPS & more"
          isPressed={isPanelOpen}
          onClick={onTogglePanel}
        />
      </header>
      <DeviceFrame
        device={device}
        size={size}
        colorScheme={isDark ? 'dark' : 'light'}
      />
      <footer className="toolbar">
        <ControlButton
          icon="airplane"
          label="Airplane mode"
          isPressed={isAirplaneMode}
          onClick={() =>
            simulator.updateState({ isAirplaneMode: !isAirplaneMode })
          }
        />
        <ControlButton
          isIconOnly
          icon="speedometer-slow"
          label="Slow link"
          isPressed={isSlowLink}
          onClick={() => simulator.updateState({ isSlowLink: !isSlowLink })}
        />
        <ControlButton
          isIconOnly
          icon="home-outline"
          label="Background"
          isPressed={!isForeground}
          onClick={() => simulator.updateState({ isForeground: !isForeground })}
        />
        <ControlButton
          isIconOnly
          icon={isAppRunning ? 'close-octagon-outline' : 'restart'}
          label={isAppRunning ? 'Kill app' : 'Restart app'}
          onClick={() =>
            isAppRunning ? simulator.killApp() : simulator.launchApp()
          }
        />
        <ControlButton
          isIconOnly
          icon="screen-rotation"
          label="Rotate"
          isPressed={isRotated}
          onClick={() => setIsRotated(!isRotated)}
        />
        <ControlButton
          isIconOnly
          icon="weather-night"
          label="Dark mode"
          isPressed={isDark}
          onClick={() => setIsDark(!isDark)}
        />
      </footer>
    </section>
  );
}
