import {
  createTypedNumberSchema,
  formatTypedNumber,
  getCompassPoint,
  recordContentSchema,
  type Wind,
} from '@swathline/domain';
import { chunk } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUseCase } from '../../hooks/useUseCase';
import { enterWeather } from '../../usecases/enterWeather';
import {
  Button,
  Column,
  EqualColumns,
  FooterButton,
  FormNumberInput,
  NoticeBanner,
  Sheet,
} from '../ui';

const COMPASS_BEARING_ROWS = chunk([360, 45, 90, 135, 180, 225, 270, 315], 4);

function createWindFormSchema(locale: string) {
  const { windMph, windDir } = recordContentSchema.shape;
  return z
    .object({
      windMph: createTypedNumberSchema(windMph, locale),
      windDir: createTypedNumberSchema(windDir, locale),
    })
    .refine(wind => wind.windMph === 0 || wind.windDir !== null, {
      path: ['windDir'],
      message: 'Enter where the wind comes from.',
    });
}

interface WindSheetProps {
  wind: Wind | null;
  onClose(): void;
}

export function WindSheet({ wind, onClose }: WindSheetProps) {
  const locale = useLocale();
  const { control, handleSubmit, setValue } = useSchemaForm(
    createWindFormSchema(locale),
    {
      windMph: formatTypedNumber(wind?.windMph ?? null, locale),
      windDir: formatTypedNumber(wind?.windDir ?? null, locale),
    },
  );
  const directionText = useWatch({ control, name: 'windDir' });
  const save = useUseCase(enterWeather, { errorDisplay: 'inline' });
  const submitForm = handleSubmit(async ({ windMph, windDir }) => {
    // The previous temperature is dropped, or the record form would offer it with this entry's age.
    const outcome = await save.run({
      windMph,
      windDir: windMph === 0 ? null : windDir,
      tempF: null,
    });
    if (outcome.isSuccess) {
      onClose();
    }
  });

  return (
    <Sheet
      title="Wind now"
      subtitle="Marks the houses, apiaries and water that are downwind."
      onDismiss={onClose}
      footer={
        <FooterButton
          label="Use this wind"
          isLoading={save.isPending}
          onPress={submitForm}
        />
      }
    >
      <EqualColumns>
        <FormNumberInput
          control={control}
          name="windMph"
          label="Speed"
          unit="mph"
          hint="0 if calm"
        />
        <FormNumberInput
          control={control}
          name="windDir"
          label="From"
          unit="°T"
          kind="integer"
        />
      </EqualColumns>
      <Column gap="sm">
        {COMPASS_BEARING_ROWS.map(bearings => (
          <EqualColumns key={bearings[0]} minColumnWidth={44}>
            {bearings.map(bearingDeg => (
              <Button
                key={bearingDeg}
                variant={
                  directionText === String(bearingDeg) ? 'filled' : 'outlined'
                }
                label={getCompassPoint(bearingDeg)}
                style={styles.compassButton}
                accessibilityLabel={`From ${getCompassPoint(bearingDeg)}`}
                onPress={() =>
                  setValue('windDir', String(bearingDeg), {
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </EqualColumns>
        ))}
      </Column>
      {save.errorMessage ? (
        <NoticeBanner tone="danger" message={save.errorMessage} />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ compassButton: { paddingHorizontal: 0 } });
