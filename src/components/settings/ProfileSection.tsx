import { ROLE_LABELS } from '@swathline/domain';
import { compact } from 'es-toolkit';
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
        detail={compact([ROLE_LABELS[role], rigId]).join(' · ')}
      />
    </SectionCard>
  );
}
