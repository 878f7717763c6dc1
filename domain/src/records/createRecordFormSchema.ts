import { pick } from 'es-toolkit';
import { z } from 'zod';
import { createTypedNumberSchema, formatAcres } from '../format';
import { LIMITS, recordContentSchema, type RecordContent } from '../model';
import { computeAppliedMix } from './computeAppliedMix';
import type { RecordPrefill } from './createRecordPrefill';
import { parseProductCorrections } from './parseProductCorrections';
import {
  recordFormValuesSchema,
  type FormPhoto,
  type RecordFormValues,
} from './recordFormValues';
import {
  findRecordTimeProblem,
  resolveRecordTimes,
  type RecordTimes,
} from './recordTimes';

/** What a valid record form submits. */
export interface RecordFormOutput {
  content: Omit<RecordContent, 'trackId' | 'importedTrackId' | 'photoIds'>;
  photos: FormPhoto[];
}

export interface RecordFormOptions {
  prefill: RecordPrefill;
  initialTimes: RecordTimes;
  locale: string;
  getNowMs(): number;
}

type FormProblems = Partial<
  Record<keyof RecordFormValues, string | false | null>
>;

function createInputSchema(locale: string) {
  const { shape } = recordContentSchema;
  return recordContentSchema
    .pick({ isPartial: true, rigId: true, licenceNo: true, notes: true })
    .extend({
      acresApplied: createTypedNumberSchema(shape.acresApplied, locale),
      windMph: createTypedNumberSchema(shape.windMph, locale),
      windDir: createTypedNumberSchema(shape.windDir, locale),
      tempF: createTypedNumberSchema(shape.tempF, locale),
    });
}

/** Reads the record form. All problems are reported at once, each at the value to correct. */
export function createRecordFormSchema({
  prefill,
  initialTimes,
  locale,
  getNowMs,
}: RecordFormOptions) {
  const inputSchema = createInputSchema(locale);
  const { subject, products, acresApplied: remainingAcres } = prefill;

  return recordFormValuesSchema.transform(
    (values, context): RecordFormOutput => {
      const readNumber = (name: 'acresApplied' | 'windMph') =>
        inputSchema.shape[name].safeParse(values[name]).data ?? 0;
      const inputs = inputSchema.safeParse(values);
      const times = resolveRecordTimes(values, initialTimes, subject.timezone);
      const { edits, errors } = parseProductCorrections(
        values.productCorrections,
        products,
        locale,
      );
      const problems: FormProblems = {
        endTime: findRecordTimeProblem(
          values,
          times,
          Math.max(getNowMs(), initialTimes.endAt),
        ),
        acresApplied:
          values.isPartial &&
          remainingAcres > 0 &&
          readNumber('acresApplied') >= remainingAcres &&
          `Enter the acres done, less than ${formatAcres(remainingAcres)}.`,
        productCorrections:
          Object.keys(errors).length > 0 && 'Correct the marked product.',
        windDir:
          readNumber('windMph') > 0 &&
          values.windDir.trim() === '' &&
          'Enter where the wind comes from.',
        photos:
          values.photos.length > LIMITS.recordPhotos &&
          `Keep at most ${LIMITS.recordPhotos} photos.`,
      };
      for (const issue of inputs.error?.issues ?? []) {
        context.addIssue({
          code: 'custom',
          ...pick(issue, ['path', 'message']),
        });
      }
      for (const [name, message] of Object.entries(problems)) {
        if (message) {
          context.addIssue({ code: 'custom', path: [name], message });
        }
      }
      if (!inputs.success) {
        return z.NEVER;
      }
      const { acresApplied, windMph, windDir } = inputs.data;
      return {
        content: {
          ...subject,
          ...times,
          ...inputs.data,
          ...computeAppliedMix(prefill, acresApplied, edits),
          windDir: windMph === 0 ? null : windDir,
        },
        photos: values.photos,
      };
    },
  );
}
