import { useStore } from 'zustand';
import appIconUrl from '../appIcon.svg';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';

/** Covers the app while it is in the background or killed. */
export function HomeScreen({ simulator }: { simulator: DeviceSimulator }) {
  const { isAppRunning, isForeground, backgroundNotice, notifications } =
    useStore(simulator.store);
  if (isAppRunning && isForeground) {
    return null;
  }
  return (
    <section className="home-screen" aria-label="Home screen">
      {backgroundNotice && (
        <div className="notification">
          <strong>{backgroundNotice.title}</strong>
          {backgroundNotice.body}
        </div>
      )}
      {notifications.map(({ id, title, body }) => (
        <button
          key={id}
          className="notification"
          onClick={() => simulator.openNotification(id)}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
      <button className="app-launcher" onClick={() => simulator.launchApp()}>
        <img src={appIconUrl} alt="" width={72} height={72} />
        Open Swathline
        <small>{isAppRunning ? 'In the background' : 'Not running'}</small>
      </button>
    </section>
  );
}
