import { isDispatcher } from '@swathline/domain';
import { useCurrentMember } from '../../context/SessionContext';
import { SettingsLinkRow } from '../settings/SettingsLinkRow';
import { SectionCard } from '../ui';

export function ProductsSection() {
  return isDispatcher(useCurrentMember()) ? (
    <SectionCard title="Operation">
      <SettingsLinkRow
        route="Products"
        icon="flask-outline"
        label="Products"
        detail="Rates, densities and label details"
      />
    </SectionCard>
  ) : null;
}
