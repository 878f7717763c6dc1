import { createRoot } from 'react-dom/client';
import type { HarnessEnvironment } from '../environment/harnessApi';
import './harness.css';
import './deviceFrame.css';
import { HarnessDevice } from './HarnessDevice';
import { HarnessPage } from './HarnessPage';

const PHONE_SIZE = { width: 390, height: 760 };
const TABLET_SIZE = { width: 1080, height: 760 };

export function renderHarness(
  container: HTMLElement,
  environment: HarnessEnvironment,
): void {
  const devices = [
    new HarnessDevice(environment, 'phone', PHONE_SIZE, 'pilot'),
    new HarnessDevice(environment, 'tablet', TABLET_SIZE, 'pilot2'),
  ];
  createRoot(container).render(<HarnessPage devices={devices} />);
}
