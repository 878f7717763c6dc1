import { formatTimeAgo } from '@swathline/domain';
import { useStore } from 'zustand';
import {
  useCurrentMember,
  useMemberServices,
} from '../../context/SessionContext';
import { useNowMs } from '../../hooks/useClock';
import { useLocationProblem } from '../../hooks/useOwnPosition';
import { usePermission } from '../../hooks/usePermission';
import { useUseCase } from '../../hooks/useUseCase';
import { updateProfile } from '../../usecases/updateProfile';
import { LocationNotice } from '../map';
import { SectionCard, SwitchRow } from '../ui';

const AGE_REFRESH_INTERVAL_MS = 15_000;

function useSharingStatusText(isSharing: boolean): string {
  const { positionPublisher } = useMemberServices();
  const { lastSentAt, hasFailed } = useStore(positionPublisher.store);
  const locationProblem = useLocationProblem();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  if (!isSharing) {
    return 'Off. Your crew cannot see you on the map.';
  }
  if (locationProblem) {
    return 'Not sending: location is off.';
  }
  if (hasFailed) {
    return 'Waiting for signal.';
  }
  return lastSentAt === null
    ? 'Waiting for GPS.'
    : `Sent ${formatTimeAgo(lastSentAt, nowMs)}. Updates as you move, even with the screen off.`;
}

/** A card with the switch, followed by a notice while sharing is on without location. */
export function PositionSharingSwitch({ title }: { title?: string }) {
  const { shareLocation: isSharing } = useCurrentMember();
  const { ensurePermission } = usePermission('location');
  const saveProfile = useUseCase(updateProfile);

  async function setSharing(shareLocation: boolean): Promise<void> {
    if (!shareLocation || (await ensurePermission())) {
      await saveProfile.run({ shareLocation });
    }
  }

  return (
    <>
      <SectionCard title={title}>
        <SwitchRow
          icon="map-marker-radius-outline"
          label="Share my position"
          detail={useSharingStatusText(isSharing)}
          value={isSharing}
          onChange={setSharing}
        />
      </SectionCard>
      {isSharing && <LocationNotice />}
    </>
  );
}
