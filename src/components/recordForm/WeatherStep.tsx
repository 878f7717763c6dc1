import { getCompassPoint, parseTypedNumber } from '@swathline/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import { EqualColumns, FormNumberInput, FormStep } from '../ui';
import type { RecordForm } from './useRecordForm';

interface WeatherStepProps {
  form: RecordForm;
  /** Above the inputs. */
  offer?: ReactNode;
}

function describeTypedWind(
  speedText: string,
  directionText: string,
  locale: string,
) {
  const speed = parseTypedNumber(speedText, locale);
  const direction = parseTypedNumber(directionText, locale);
  if (speed.isValid && speed.value === 0) {
    return 'Calm';
  }
  return direction.isValid && direction.value <= 360
    ? `Wind from the ${getCompassPoint(direction.value, 16)}`
    : undefined;
}

export function WeatherStep({ form: { control }, offer }: WeatherStepProps) {
  const windTexts = useWatch({ control, name: ['windMph', 'windDir'] });
  return (
    <FormStep
      number={2}
      title="Weather"
      note={describeTypedWind(...windTexts, useLocale())}
    >
      {offer}
      <EqualColumns minColumnWidth={78}>
        <FormNumberInput
          control={control}
          name="windMph"
          label="Wind"
          unit="mph"
        />
        <FormNumberInput
          control={control}
          name="windDir"
          kind="integer"
          label="From"
          unit="°T"
        />
        <FormNumberInput
          control={control}
          name="tempF"
          kind="signed"
          label="Temp"
          unit="°F"
        />
      </EqualColumns>
    </FormStep>
  );
}
