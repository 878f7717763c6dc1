import { expandBounds, isDispatcher, type Field } from '@swathline/domain';
import { useMemo } from 'react';
import { DeleteFieldButton } from '../../components/fields/DeleteFieldButton';
import { FieldFacts } from '../../components/fields/FieldFacts';
import {
  buildBoundaryFeatures,
  CompactMap,
  computeFitBounds,
  MapView,
} from '../../components/map';
import {
  FooterButton,
  NoticeBanner,
  QueryView,
  Screen,
  TwoPaneLayout,
} from '../../components/ui';
import { useCurrentMember } from '../../context/SessionContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useRow } from '../../hooks/useRow';
import { useUseCase } from '../../hooks/useUseCase';
import {
  useAppNavigation,
  type MemberScreenProps,
} from '../../navigation/useAppNavigation';
import { restoreRows } from '../../usecases/restoreRows';

/** Shows the hazards just outside the boundary. */
const MAP_MARGIN_M = 100;

export function FieldDetailScreen({ route }: MemberScreenProps<'FieldDetail'>) {
  return (
    <QueryView
      query={useRow('field', route.params.fieldId)}
      screenTitle="Field"
    >
      {field => <FieldDetail field={field} />}
    </QueryView>
  );
}

function FieldDetail({ field }: { field: Field }) {
  const isTablet = useIsTablet();
  const canEdit = isDispatcher(useCurrentMember());
  const restoration = useUseCase(restoreRows);
  const mapProps = useMemo(
    () => ({
      features: [buildBoundaryFeatures([field])],
      fitBounds: expandBounds(computeFitBounds([field]), MAP_MARGIN_M),
      operationLayer: {},
    }),
    [field],
  );
  return (
    <TwoPaneLayout
      primary={
        <Screen
          title={field.name}
          subtitle={field.customer}
          footer={
            !field.deleted && (
              <FieldActions fieldId={field.id} canEdit={canEdit} />
            )
          }
        >
          {field.deleted && (
            <NoticeBanner
              tone="warning"
              message="This field was deleted. Its hazards and records stay."
              actionLabel={canEdit ? 'Restore' : undefined}
              onAction={() => void restoration.run('field', [field.id])}
            />
          )}
          <FieldFacts
            field={field}
            map={
              !isTablet && (
                <CompactMap title={field.name} heightPx={220} {...mapProps} />
              )
            }
          />
          {canEdit && !field.deleted && <DeleteFieldButton field={field} />}
        </Screen>
      }
      secondary={
        <MapView
          {...mapProps}
          fitLabel="Show the field"
          initialLayerName="satellite"
        />
      }
    />
  );
}

function FieldActions({
  fieldId,
  canEdit,
}: {
  fieldId: string;
  canEdit: boolean;
}) {
  const navigation = useAppNavigation();
  return (
    <>
      <FooterButton
        label="Add hazard"
        icon="alert-plus-outline"
        variant={canEdit ? 'outlined' : 'filled'}
        onPress={() =>
          navigation.navigate('FieldEditor', { fieldId, tool: 'hazard' })
        }
      />
      {canEdit && (
        <FooterButton
          label="Edit"
          icon="pencil-outline"
          onPress={() => navigation.navigate('FieldEditor', { fieldId })}
        />
      )}
    </>
  );
}
