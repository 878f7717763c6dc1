import { joinDetails, ROLE_LABELS } from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { IconDisc, SectionCard } from '../ui';
import { SettingsLinkRow } from './SettingsLinkRow';

export function ProfileSection() {
  const { name, role, rigId } = useCurrentMember();
  return (
    <SectionCard title="Profile">
      <SettingsLinkRow
        route="Profile"
        leading={<IconDisc icon="account" />}
        label={name}
        detail={joinDetails([ROLE_LABELS[role], rigId])}
      />
    </SectionCard>
  );
}
