import {
  createTypedNumberSchema,
  formatTypedNumber,
  memberProfileSchema,
  type MemberProfile,
} from '@swathline/domain';
import { pick, pickBy } from 'es-toolkit';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUseCase } from '../../hooks/useUseCase';
import { updateProfile } from '../../usecases/updateProfile';

export type ProfileValues = Omit<MemberProfile, 'shareLocation'>;

export interface ProfileFormOptions {
  initialProfile: ProfileValues;
  onSaved(profile: ProfileValues): void;
}

function createProfileFormSchema(locale: string) {
  const { shape } = memberProfileSchema;
  return memberProfileSchema.omit({ shareLocation: true }).extend({
    capacityGal: createTypedNumberSchema(shape.capacityGal, locale),
    capacityLb: createTypedNumberSchema(shape.capacityLb, locale),
    swathWidthFt: createTypedNumberSchema(shape.swathWidthFt, locale),
  });
}

export function useProfileForm({
  initialProfile,
  onSaved,
}: ProfileFormOptions) {
  const locale = useLocale();
  const form = useSchemaForm(createProfileFormSchema(locale), {
    ...pick(initialProfile, [
      'name',
      'licenceNo',
      'pilotCertificateNo',
      'rigId',
    ]),
    capacityGal: formatTypedNumber(initialProfile.capacityGal, locale),
    capacityLb: formatTypedNumber(initialProfile.capacityLb, locale),
    swathWidthFt: formatTypedNumber(initialProfile.swathWidthFt, locale),
  });
  const { draftStatus, closeDraft } = useFormDraft(form, 'profile');
  const update = useUseCase(updateProfile);

  const saveProfile = form.handleSubmit(async profile => {
    const changes = pickBy(
      profile,
      (value, name) => value !== initialProfile[name],
    );
    if ((await update.run(changes)).isSuccess) {
      await closeDraft();
      onSaved(profile);
    }
  });

  return {
    control: form.control,
    isSaving: form.formState.isSubmitting,
    draftStatus,
    saveProfile,
  };
}
