import type { PermissionName } from '../../device';
import { usePermission } from '../../hooks/usePermission';
import { NoticeBanner, type NoticeBannerProps } from '../ui';
import {
  describePermissionProblem,
  PERMISSION_TEXTS,
  type PermissionProblem,
} from './permissionTexts';

interface PermissionNoticeProps extends Partial<
  Pick<NoticeBannerProps, 'message' | 'isFloating' | 'onDismiss' | 'style'>
> {
  name: PermissionName;
  /** A problem that the permission's status does not reveal, such as location services being off. */
  problem?: PermissionProblem;
}

/** Renders nothing while the permission is granted. */
export function PermissionNotice({
  name,
  problem,
  ...bannerProps
}: PermissionNoticeProps) {
  const permission = usePermission(name);
  const status = problem ?? permission.status;
  if (status === null || status === 'granted') {
    return null;
  }
  // iOS lists a permission in its settings app only after the first request.
  const canRequest = status === 'denied';
  return (
    <NoticeBanner
      tone="warning"
      icon={PERMISSION_TEXTS[name].icon}
      {...describePermissionProblem(name, status)}
      {...bannerProps}
      actionLabel={canRequest ? 'Turn on' : 'Open settings'}
      onAction={
        canRequest ? permission.ensurePermission : permission.openSettings
      }
    />
  );
}
