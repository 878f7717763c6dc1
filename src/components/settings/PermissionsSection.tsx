import type { PermissionName, PermissionStatus } from '../../device';
import { usePermission } from '../../hooks/usePermission';
import { PERMISSION_NAMES } from '../../services/permissions/PermissionMonitor';
import { PERMISSION_TEXTS } from '../permissions/permissionTexts';
import { Button, SectionCard, SectionRow, StatusPill } from '../ui';

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  approximate: 'Approximate only',
  denied: 'Not allowed',
  blocked: 'Turned off in settings',
  unavailable: 'Not available',
};

export function PermissionsSection() {
  return (
    <SectionCard title="Permissions">
      {PERMISSION_NAMES.map(name => (
        <PermissionRow key={name} name={name} />
      ))}
    </SectionCard>
  );
}

function PermissionRow({ name }: { name: PermissionName }) {
  const { status, ensurePermission } = usePermission(name);
  const { label, icon } = PERMISSION_TEXTS[name];
  if (status === null || status === 'granted') {
    const badge = status && (
      <StatusPill tone="success" icon="check" label={STATUS_LABELS[status]} />
    );
    return <SectionRow icon={icon} label={label} badge={badge} />;
  }
  return (
    <SectionRow
      icon={icon}
      iconColor="warning"
      label={label}
      detail={STATUS_LABELS[status]}
      trailing={
        <Button
          variant="outlined"
          label="Turn on"
          accessibilityLabel={`Turn on ${label.toLowerCase()}`}
          onPress={ensurePermission}
        />
      }
    />
  );
}
