import { isDispatcher, type Field } from '@swathline/domain';
import { useState } from 'react';
import { FieldList } from '../../components/fields/FieldList';
import { FieldsMap } from '../../components/fields/FieldsMap';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { FooterButton, Screen, TwoPaneLayout } from '../../components/ui';
import { useCurrentMember, useOperation } from '../../context/SessionContext';
import { useFieldSearch } from '../../hooks/useFieldSearch';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function FieldsScreen() {
  const navigation = useAppNavigation();
  const operation = useOperation();
  const canImport = isDispatcher(useCurrentMember());
  const isTablet = useIsTablet();
  const search = useFieldSearch();
  const [prefersMap, setPrefersMap] = useState(false);
  const [selectedFieldId, setSelectedFieldId] = useState<string>();
  const [fittedField, setFittedField] = useState<Field>();

  /** On a tablet, the first press shows the field on the map and the second opens it. */
  function selectField(field: Field): void {
    if (isTablet && field.id !== selectedFieldId) {
      setSelectedFieldId(field.id);
      setFittedField(field);
    } else {
      navigation.navigate('FieldDetail', { fieldId: field.id });
    }
  }

  const map = (
    <FieldsMap
      fittedField={fittedField}
      selectedFieldId={selectedFieldId}
      onSelect={setSelectedFieldId}
    />
  );
  return (
    <TwoPaneLayout
      primary={
        <Screen
          title="Fields"
          subtitle={operation.name}
          right={<SyncBadge />}
          isScrollable={false}
          footer={
            <>
              {!isTablet && (
                <FooterButton
                  label={prefersMap ? 'List' : 'Map'}
                  accessibilityLabel={
                    prefersMap ? 'Show as a list' : 'Show on the map'
                  }
                  icon={prefersMap ? 'format-list-bulleted' : 'map-outline'}
                  variant="outlined"
                  onPress={() => setPrefersMap(!prefersMap)}
                />
              )}
              {canImport && (
                <FooterButton
                  label="Import"
                  accessibilityLabel="Import fields"
                  variant="outlined"
                  onPress={() => navigation.navigate('FieldImport')}
                />
              )}
              <FooterButton
                label="New field"
                icon="plus"
                onPress={() => navigation.navigate('FieldEditor')}
              />
            </>
          }
        >
          {prefersMap && !isTablet ? (
            map
          ) : (
            <FieldList
              search={search}
              selectedFieldId={isTablet ? selectedFieldId : undefined}
              onSelect={selectField}
            />
          )}
        </Screen>
      }
      secondary={map}
    />
  );
}
