import {
  getRoleVocabulary,
  isGroundRole,
  ROLE_LABELS,
} from '@swathline/domain';
import { use, useState } from 'react';
import {
  useProfileForm,
  type ProfileFormOptions,
  type ProfileValues,
} from '../../components/settings/useProfileForm';
import {
  DraftStatusLabel,
  EqualColumns,
  FooterButton,
  FormNumberInput,
  FormStep,
  FormTextInput,
  IsSecondaryPaneContext,
  Screen,
  useToast,
} from '../../components/ui';
import { useCurrentMember, useOperation } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const IDENTIFIER_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

export function MemberProfileScreen() {
  const navigation = useAppNavigation();
  const isPane = use(IsSecondaryPaneContext);
  const showToast = useToast();
  const profile: ProfileValues = useCurrentMember();
  const [saved, setSaved] = useState({ profile, saveCount: 0 });

  function finishEditing(savedProfile: ProfileValues) {
    showToast({ message: 'Profile saved.' });
    if (isPane) {
      setSaved({ profile: savedProfile, saveCount: saved.saveCount + 1 });
    } else {
      navigation.goBack();
    }
  }

  return (
    <ProfileForm
      key={saved.saveCount}
      initialProfile={saved.profile}
      onSaved={finishEditing}
    />
  );
}

function ProfileForm(options: ProfileFormOptions) {
  const { role } = useCurrentMember();
  const { rigLabel } = getRoleVocabulary(role);
  const { control, draftStatus, isSaving, saveProfile } =
    useProfileForm(options);
  return (
    <Screen
      title="Profile"
      subtitle={`${ROLE_LABELS[role]} · ${useOperation().name}`}
      right={<DraftStatusLabel status={draftStatus} />}
      footer={
        <FooterButton
          label="Save profile"
          isLoading={isSaving}
          onPress={saveProfile}
        />
      }
    >
      <FormStep number={1} title="Name and license">
        <FormTextInput
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextInput
          {...IDENTIFIER_PROPS}
          control={control}
          name="licenceNo"
          label="Applicator license no."
          hint="Filled in on each application record you save."
        />
        {!isGroundRole(role) && (
          <FormTextInput
            {...IDENTIFIER_PROPS}
            control={control}
            name="pilotCertificateNo"
            label="Pilot certificate no."
          />
        )}
      </FormStep>
      <FormStep number={2} title={rigLabel}>
        <FormTextInput
          {...IDENTIFIER_PROPS}
          control={control}
          name="rigId"
          label={`${rigLabel} ID`}
        />
        <EqualColumns minColumnWidth={120}>
          <FormNumberInput
            control={control}
            name="capacityGal"
            label="Liquid capacity"
            unit="gal"
          />
          <FormNumberInput
            control={control}
            name="capacityLb"
            label="Dry capacity"
            unit="lb"
          />
        </EqualColumns>
        <FormNumberInput
          control={control}
          name="swathWidthFt"
          label="Swath width"
          unit="ft"
          hint="Used to draw your passes and estimate the acres covered."
        />
      </FormStep>
    </Screen>
  );
}
