import { joinDetails, type JobDetails, type JobPlan } from '@swathline/domain';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocale } from '../../hooks/useLocale';
import { useAllRows } from '../../hooks/useRow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  AppText,
  Card,
  Column,
  DraftStatusLabel,
  FooterButton,
  FormStep,
  FormTextInput,
  Screen,
  TwoPaneLayout,
} from '../ui';
import { AssignmentStep } from './AssignmentStep';
import { CustomerStep } from './CustomerStep';
import {
  FIELD_PICKER_HINT,
  FieldPickerMap,
  summarizeFields,
} from './FieldPickerMap';
import { FieldsStep } from './FieldsStep';
import { createJobFormSchema, createJobFormValues } from './jobFormSchema';
import { summarizeLoadPlan } from './LoadPreview';
import { LoadsStep } from './LoadsStep';
import { MixStep } from './MixStep';
import { useEditorResults } from './useEditorResults';
import { useJobFields } from './useJobFields';
import { useJobMix } from './useJobMix';
import { useJobSubmit } from './useJobSubmit';
import { useLoadPreview } from './useLoadPreview';

interface JobEditorFormProps {
  /** Read once. */
  initialPlan: JobPlan;
  /** The job being edited; absent for a new one. */
  details?: JobDetails;
  draftKey: string;
}

function useJobEditor({ initialPlan, details, draftKey }: JobEditorFormProps) {
  const locale = useLocale();
  const [openedJob] = useState(details?.job);
  const [jobId] = useState(() => openedJob?.id ?? createUuid());
  const form = useSchemaForm(
    useMemo(() => createJobFormSchema(locale), [locale]),
    createJobFormValues(initialPlan, locale),
  );
  const { draftStatus, closeDraft } = useFormDraft(form, draftKey, {
    storedValues: openedJob ? 'changed' : 'all',
  });
  const [assigneeId, unit] = useWatch({
    control: form.control,
    name: ['assigneeId', 'capacityUnit'],
  });
  const jobFields = useJobFields(form);
  const jobMix = useJobMix(form);
  const { products } = jobMix;
  useEditorResults(jobFields, jobMix);
  const loadPlan = useLoadPreview(form, jobId, {
    ...details,
    fields: jobFields.fields,
    products,
  });
  return {
    ...useJobSubmit(form, { jobId, openedJob, products, loadPlan, closeDraft }),
    form,
    jobId,
    jobFields,
    jobMix,
    loadPlan,
    draftStatus,
    loadSummary: summarizeLoadPlan(loadPlan, unit),
    assignee: useAllRows('member').data?.find(({ id }) => id === assigneeId),
    isSent: Boolean(openedJob?.sentAt),
  };
}

export function JobEditorForm(props: JobEditorFormProps) {
  const editor = useJobEditor(props);
  const { form, jobFields, loadSummary, isSent, isSaving, submitJob } = editor;
  const fieldSummary =
    jobFields.fields.length > 0 && summarizeFields(jobFields.fields);
  const summary = joinDetails([fieldSummary, loadSummary]);
  return (
    <TwoPaneLayout
      primary={
        <Screen
          title={props.details ? 'Edit job' : 'New job'}
          subtitle={loadSummary ?? props.details?.title}
          right={
            <DraftStatusLabel
              status={editor.draftStatus}
              savedLabel="Kept on this device"
            />
          }
          footer={
            <>
              {!isSent && (
                <FooterButton
                  variant="outlined"
                  label="Save draft"
                  disabled={isSaving}
                  onPress={() => submitJob(false)}
                />
              )}
              <FooterButton
                icon="send"
                label={isSent ? 'Send changes' : 'Send'}
                disabled={isSaving}
                onPress={() => submitJob(true)}
              />
            </>
          }
        >
          <FieldsStep {...editor} />
          <CustomerStep form={form} />
          <MixStep {...editor} />
          <AssignmentStep {...editor} />
          <LoadsStep {...editor} />
          <FormStep number={6} title="Notes">
            <FormTextInput
              control={form.control}
              name="notes"
              label="Notes for the crew"
              multiline
            />
          </FormStep>
        </Screen>
      }
      secondary={
        <FieldPickerMap
          jobFields={jobFields}
          footer={
            <Card isFloating>
              <Column gap="none">
                <AppText variant="bodyStrong">
                  {summary || 'No fields yet'}
                </AppText>
                <AppText variant="detail" color="muted">
                  {FIELD_PICKER_HINT}
                </AppText>
              </Column>
            </Card>
          }
        />
      }
    />
  );
}
