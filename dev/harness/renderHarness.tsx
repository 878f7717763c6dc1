import { createRoot } from 'react-dom/client';
import type { HarnessEnvironment } from '../environment/harnessApi';
import './harness.css';
import './deviceFrame.css';
import { HarnessDevice } from './HarnessDevice';
import { HarnessPage } from './HarnessPage';

export function renderHarness(
  container: HTMLElement,
  environment: HarnessEnvironment,
): void {
  const devices = [
    new HarnessDevice(environment, 'phone', { width: 390, height: 760 }),
    new HarnessDevice(environment, 'tablet', { width: 1080, height: 760 }),
  ];
  createRoot(container).render(<HarnessPage devices={devices} />);
}
