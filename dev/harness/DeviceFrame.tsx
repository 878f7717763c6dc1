import { useLayoutEffect, useRef, useState } from 'react';
import { useDeviceState } from '../simulator/useDeviceState';
import { Glyph } from './controls';
import type { HarnessDevice, ScreenSize } from './HarnessDevice';

interface DeviceFrameProps {
  device: HarnessDevice;
  size: ScreenSize;
  /** An iframe reports its element's color-scheme as prefers-color-scheme. */
  colorScheme: 'light' | 'dark';
}

/** The app at its real screen size, scaled down to the space available. */
export function DeviceFrame({ device, size, colorScheme }: DeviceFrameProps) {
  const { isAirplaneMode, isSlowLink, backgroundNotice, notifications } =
    useDeviceState(device.simulator, [
      'isAirplaneMode',
      'isSlowLink',
      'backgroundNotice',
      'notifications',
    ]);
  const bezelRef = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);

  useLayoutEffect(() => {
    const bezel = bezelRef.current!;
    const stage = bezel.parentElement!;
    const resizeObserver = new ResizeObserver(() =>
      setScale(
        Math.min(
          1,
          stage.clientWidth / bezel.offsetWidth,
          stage.clientHeight / bezel.offsetHeight,
        ),
      ),
    );
    resizeObserver.observe(stage);
    resizeObserver.observe(bezel);
    return () => resizeObserver.disconnect();
  }, []);

  const signalIcon = isSlowLink ? 'signal-cellular-1' : 'signal-cellular-3';
  return (
    <div className="device-stage">
      <div
        ref={bezelRef}
        className="device-bezel"
        style={{
          transform: `translate(-50%, -50%) scale(${scale})`,
          colorScheme,
        }}
      >
        <div className="status-bar">
          <span>
            {notifications.length > 0 && <Glyph name="bell" />}
            {notifications[0]?.title}
          </span>
          {backgroundNotice && <Glyph name="navigation-variant" />}
          <Glyph name={isAirplaneMode ? 'airplane' : signalIcon} />
          <Glyph name="battery-80" />
        </div>
        <iframe
          ref={device.frameRef}
          name={device.name}
          title={`${device.label} screen`}
          src={device.initialUrl}
          {...size}
        />
        <div className="home-bar" />
      </div>
    </div>
  );
}
