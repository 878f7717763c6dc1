import {
  formatAcres,
  formatDateTime,
  formatDecimalDegrees,
  formatDuration,
  formatNumber,
  formatProductTotal,
  formatRate,
  formatRecordNumber,
  formatReentry,
  formatSprayVolume,
  formatWind,
  getMethodVocabulary,
  getReentry,
  joinDetails,
  NOT_RECORDED_LABEL,
  type ApplicationRecord,
} from '@swathline/domain';
import { compact } from 'es-toolkit';
import { useNowMs } from '../../hooks/useClock';
import {
  SectionCard,
  SectionRow,
  StatTiles,
  StatusPill,
  type IconName,
} from '../ui';

const REENTRY_REFRESH_INTERVAL_MS = 60_000;

interface RecordSectionProps {
  record: ApplicationRecord;
}

export function RecordStats({ record }: RecordSectionProps) {
  return (
    <StatTiles
      stats={[
        {
          value: formatNumber(record.acresApplied, 2),
          label: record.isPartial ? 'Acres, partial' : 'Acres',
        },
        { value: formatNumber(record.windMph, 1, 0), label: 'Wind, mph' },
        { value: formatNumber(record.tempF, 1, 0), label: 'Temp, °F' },
      ]}
    />
  );
}

export function RecordProductsSection({ record }: RecordSectionProps) {
  const nowMs = useNowMs(REENTRY_REFRESH_INTERVAL_MS);
  const reentry = getReentry(record);
  const isRestricted = reentry.kind === 'restricted' && reentry.endsAt > nowMs;
  const sprayText = formatSprayVolume(record);
  return (
    <SectionCard title="Products">
      {record.productTotals.length === 0 && <SectionRow label="Water only" />}
      {record.productTotals.map(product => (
        <SectionRow
          key={product.productId}
          label={product.name}
          detail={joinDetails([
            product.epaRegistrationNo && `EPA ${product.epaRegistrationNo}`,
            product.isRestrictedUse && 'Restricted use',
          ])}
          value={formatProductTotal(product)}
          valueDetail={formatRate(product.rate, product.rateUnit)}
        />
      ))}
      {sprayText !== null && (
        <SectionRow
          icon="water-outline"
          label="Spray volume"
          detail={sprayText}
        />
      )}
      <SectionRow
        icon="hand-back-left-outline"
        label="Re-entry"
        detail={formatReentry(reentry, record.timezone)}
        badge={isRestricted && <StatusPill tone="warning" label="Keep out" />}
      />
    </SectionCard>
  );
}

export function RecordFactsSection({ record }: RecordSectionProps) {
  const { startAt, endAt, timezone } = record;
  const facts: [icon: IconName, label: string, ...lines: string[]][] = [
    [
      'clock-outline',
      formatDuration(endAt - startAt),
      `From ${formatDateTime(startAt, timezone)}`,
      `To ${formatDateTime(endAt, timezone)}`,
    ],
    [
      'weather-windy',
      'Weather',
      `${formatWind(record)} · ${formatNumber(record.tempF, 1, 0)} °F`,
    ],
    [
      'account-outline',
      record.customer || 'No customer recorded',
      record.customerAddress,
      record.fieldCustomer && `Field customer: ${record.fieldCustomer}`,
    ],
    [
      'map-marker-outline',
      record.fieldName,
      `${formatAcres(record.fieldAcres)} · ${formatDecimalDegrees(record.fieldCentroid)}`,
    ],
    [
      'sprout-outline',
      record.crop || 'No crop recorded',
      `Target pest: ${record.targetPest || NOT_RECORDED_LABEL}`,
    ],
    [
      record.method === 'aerial' ? 'airplane' : 'tractor-variant',
      record.applicatorName,
      `${getMethodVocabulary(record).rigLabel} ${record.rigId}`,
      `License ${record.licenceNo}`,
      record.pilotCertificateNo &&
        `Pilot certificate ${record.pilotCertificateNo}`,
    ],
  ];
  return (
    <SectionCard title={`Record ${formatRecordNumber(record)}`}>
      {facts.map(([icon, label, ...lines]) => (
        <SectionRow
          key={icon}
          icon={icon}
          label={label}
          detail={compact(lines).join('\n')}
        />
      ))}
    </SectionCard>
  );
}
