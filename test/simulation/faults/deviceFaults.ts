import { millisecondsInDay } from 'date-fns/constants';
import { once } from 'es-toolkit';
import { respondWithHtml } from '../../adapters';
import { signInReplica } from '../crew';
import { getUploadedRowId } from '../environment/SimulatedNetwork';
import type { FaultTable, FaultTarget } from './types';

export class DiskFullError extends Error {}

/** Lets a random number of disk writes pass, and runs `onWrite` before each later one. */
function interceptLaterWrites(
  { device, simulation }: FaultTarget,
  onWrite: () => void,
) {
  let remainingCount = simulation.random.drawInteger(0, 20);
  device.disk.onWrite = () => remainingCount-- <= 0 && onWrite();
  return () => void (device.disk.onWrite = null);
}

export const DEVICE_FAULTS: FaultTable = {
  'no network': {
    weight: 8,
    inject({ device, countOccurrence }) {
      countOccurrence();
      device.network.setOnline(false);
      return () => device.network.setOnline(true);
    },
  },
  'captive portal': {
    weight: 2,
    inject({ device: { network }, countOccurrence }) {
      const countOnce = once(countOccurrence);
      const removeFault = network.injectFault((request, forward) => {
        countOnce();
        return respondWithHtml(200)(request, forward);
      });
      network.setSocketBlocked(true);
      return () => {
        removeFault();
        network.setSocketBlocked(false);
      };
    },
  },
  'kill between two writes': {
    weight: 8,
    inject(target) {
      const stopIntercepting = interceptLaterWrites(target, () => {
        target.countOccurrence();
        stopIntercepting();
        target.device.killApp();
      });
      return stopIntercepting;
    },
  },
  'kill in mid-upload': {
    weight: 4,
    inject({ device, countOccurrence }) {
      const removeFault = device.network.injectFault((request, forward) => {
        const response = forward(request);
        if (getUploadedRowId(request)) {
          countOccurrence();
          removeFault();
          device.killApp();
        }
        return response;
      });
      return removeFault;
    },
  },
  'full disk': {
    weight: 2,
    inject(target) {
      const countOnce = once(target.countOccurrence);
      return interceptLaterWrites(target, () => {
        countOnce();
        target.device.interruptionCount += 1;
        target.device.hasFailedWrite = true;
        throw new DiskFullError('database or disk is full');
      });
    },
  },
  'clock wrong by a day': {
    weight: 4,
    inject({ device, simulation, countOccurrence }) {
      countOccurrence();
      device.system.clockErrorMs =
        simulation.random.drawItem([-1, 1]) * millisecondsInDay;
      return () => (device.system.clockErrorMs = 0);
    },
  },
  'app in the background': {
    weight: 1,
    inject({ device, countOccurrence }) {
      countOccurrence();
      device.system.setForeground(false);
    },
  },
  'another member signs in': {
    weight: 3,
    async inject({ simulation, countOccurrence }) {
      for (const device of simulation.devices) {
        const replica =
          device.replicas.length > 1 &&
          simulation.random.drawItem(
            device.replicas.filter(other => other !== device.activeReplica),
          );
        if (replica) {
          countOccurrence();
          await signInReplica(simulation, device, replica);
        }
      }
    },
  },
};
