import {
  findReportSizeProblem,
  formatCount,
  getSelectionTimeRange,
} from '@swathline/domain';
import { useState } from 'react';
import { DateRangeInputs } from '../../components/records/DateRangeInputs';
import { getPresetRanges } from '../../components/records/dateRanges';
import { ExportCustomerInput } from '../../components/records/ExportCustomerInput';
import {
  AppText,
  FooterButton,
  FormStep,
  NoticeBanner,
  Screen,
  SegmentedControl,
  SwitchRow,
  type SelectOption,
} from '../../components/ui';
import { useOperation } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUseCase } from '../../hooks/useUseCase';
import { countExportedRecords } from '../../repositories/recordSearchRepository';
import { exportRecords, type ExportFormat } from '../../usecases/exportRecords';

const FORMAT_OPTIONS: SelectOption<ExportFormat>[] = [
  { value: 'csv', label: 'CSV' },
  { value: 'pdf', label: 'PDF' },
];

const FORMAT_DESCRIPTIONS: Record<ExportFormat, string> = {
  csv: 'A spreadsheet for billing and state reports, with one row per record and product.',
  pdf: 'A summary page, then the application report of each record.',
};

export function RecordExportScreen() {
  const { timezone } = useOperation();
  const isOnline = useSyncStatus(status => status.isOnline);
  const unsentCount = useSyncStatus(status => status.pendingCounts.records);
  const [range, setRange] = useState(getPresetRanges(useToday())['This month']);
  const [customer, setCustomer] = useState<string>();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [hasPhotos, setHasPhotos] = useState(true);
  const share = useUseCase(exportRecords);
  const recordCount =
    useLocalQuery({
      queryKey: ['exportedRecordCount', range, customer],
      topics: ['record'],
      keepsPreviousData: true,
      read: ({ database }) =>
        countExportedRecords(database, {
          timeRange: getSelectionTimeRange(range, timezone),
          customer,
        }),
    }).data ?? null;
  const sizeProblem =
    format === 'pdf' ? findReportSizeProblem(recordCount ?? 0, 0) : null;

  return (
    <Screen
      title="Export records"
      footer={
        <FooterButton
          icon="export-variant"
          label={
            recordCount
              ? `Export ${formatCount(recordCount, 'record')}`
              : 'Export'
          }
          isLoading={share.isPending}
          disabled={!isOnline || sizeProblem !== null}
          onPress={() =>
            share.run(format, {
              ...range,
              customer,
              photos: hasPhotos ? 'include' : 'omit',
            })
          }
        />
      }
    >
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          icon="cloud-off-outline"
          message="An export needs signal. Without it, you can still share a report from its record."
        />
      )}
      {isOnline && unsentCount > 0 && (
        <NoticeBanner
          tone="warning"
          message={`Changes to ${formatCount(unsentCount, 'record')} have not synced yet, and will be missing from the export.`}
        />
      )}
      <FormStep
        number={1}
        title="Dates"
        note={recordCount === 0 ? 'No records match' : undefined}
      >
        <DateRangeInputs range={range} onChange={setRange} />
      </FormStep>
      <FormStep number={2} title="Customer">
        <ExportCustomerInput customer={customer} onChange={setCustomer} />
      </FormStep>
      <FormStep number={3} title="Format">
        <SegmentedControl<ExportFormat>
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <AppText variant="detail" color="muted">
          {FORMAT_DESCRIPTIONS[format]} Void records are left out.
        </AppText>
        {format === 'pdf' && (
          <SwitchRow
            label="Include photos"
            value={hasPhotos}
            onChange={setHasPhotos}
          />
        )}
        {sizeProblem !== null && (
          <NoticeBanner tone="warning" message={sizeProblem} />
        )}
      </FormStep>
    </Screen>
  );
}
