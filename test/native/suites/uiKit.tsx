import { describe, expect, it } from '@jest/globals';
import { render } from '@testing-library/react-native/pure';
import { useState, type ReactNode } from 'react';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NIL } from 'uuid';
import {
  DateTimeInput,
  DialogProvider,
  SelectInput,
} from '../../../src/components/ui';
import { DeviceAdaptersContext } from '../../../src/context/DeviceAdaptersContext';
import {
  act,
  createDeviceAdapters,
  createScenario,
  expectNoText,
  expectTexts,
  fireEvent,
  pressControl,
  renderSignedInApp,
  SAFE_AREA_INSETS,
  screen,
  selectOption,
  waitFor,
} from '../support';

function renderInput(input: ReactNode) {
  const { device } = createScenario();
  const frame = { x: 0, y: 0, ...Dimensions.get('window') };
  return render(
    <SafeAreaProvider initialMetrics={{ frame, insets: SAFE_AREA_INSETS }}>
      <DeviceAdaptersContext value={createDeviceAdapters(device)}>
        <DialogProvider>{input}</DialogProvider>
      </DeviceAdaptersContext>
    </SafeAreaProvider>,
  );
}

function UnitSelect() {
  const [value, setValue] = useState<string | null>(null);
  const options = [
    { value: 'gal', label: 'Gallons' },
    { value: 'lb', label: 'Pounds' },
  ];
  return (
    <SelectInput
      label="Unit"
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}

async function emitKeyboardEvents(change: 'Show' | 'Hide') {
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    await act(() =>
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates }),
    );
  }
}

describe('shared components', () => {
  it('chooses an option in the native picker', async () => {
    await renderInput(<UnitSelect />);
    await expectTexts('Choose');
    await selectOption('Unit', 'Pounds');
    await expectTexts('Unit', 'Pounds');
  });

  it('shows a 24-hour value as a 12-hour time, and returns the picked one', async () => {
    const chosenValues: string[] = [];
    await renderInput(
      <DateTimeInput
        label="Start"
        mode="time"
        value="00:05"
        onChange={value => chosenValues.push(value)}
      />,
    );
    await pressControl('Start: 12:05 AM');
    await fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', '13:30');
    await waitFor(() => expect(chosenValues).toEqual(['13:30']));
    expect(screen.queryByTestId('dateTimePicker')).toBeNull();
  });

  it('hides the tab bar while the keyboard is open', async () => {
    await renderSignedInApp();
    await emitKeyboardEvents('Show');
    const tabCount = screen.queryAllByRole('tab').length;
    await emitKeyboardEvents('Hide');
    expect(tabCount).toBe(0);
    await screen.findByRole('tab', { name: 'Settings' });
  });

  it('shows a push message in a banner until it is dismissed', async () => {
    const { device } = await renderSignedInApp();
    await pressControl('Settings', 'tab');
    await act(() =>
      device.interactions.pushMessages.emit({
        kind: 'jobSent',
        jobId: NIL,
        title: 'New job',
        body: 'West Pivot',
      }),
    );
    await expectTexts('New job', 'West Pivot');
    await pressControl('Dismiss');
    await expectNoText('West Pivot');
  });

  it('reports a failed write in plain words and keeps the stored value', async () => {
    const { device } = await renderSignedInApp();
    const cause = new Error('ENOSPC');
    device.adapters.preferenceStorage.setItem = () => Promise.reject(cause);
    await pressControl('Settings', 'tab');
    await pressControl('Pounds', 'radio');
    await expectTexts(/Check that this device has free storage/);
    screen.getByRole('radio', { name: 'Gallons', checked: true });
    expect(device.system.loggedErrors.splice(0)).toMatchObject([{ cause }]);
  });
});
