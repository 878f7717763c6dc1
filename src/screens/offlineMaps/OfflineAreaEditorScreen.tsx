import {
  estimateArea,
  findAreaProblem,
  type AreaSelection,
  type Bounds,
} from '@swathline/domain';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { MapView } from '../../components/map';
import {
  AREA_DETAILS,
  type AreaDetailName,
} from '../../components/offlineMaps/areaDetails';
import { AreaEstimateCard } from '../../components/offlineMaps/AreaEstimateCard';
import { AreaFrame } from '../../components/offlineMaps/AreaFrame';
import { AreaNameSheet } from '../../components/offlineMaps/AreaNameSheet';
import { buildAreaFeatures } from '../../components/offlineMaps/buildAreaFeatures';
import { useTileStorageUsage } from '../../components/offlineMaps/useTileStorageUsage';
import {
  FooterButton,
  Row,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import { useMemberServices } from '../../context/SessionContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

/** In a shorter window the layer toggle would cover the frame. An area holds both layers either way. */
const MIN_LAYER_TOGGLE_WINDOW_HEIGHT_PX = 640;

export function OfflineAreaEditorScreen({
  navigation,
}: MemberScreenProps<'OfflineAreaEditor'>) {
  const { serverCatalog, areas } = useStore(useMemberServices().mapTiles.store);
  const availableByteCount =
    useTileStorageUsage().data?.availableByteCount ?? Infinity;
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const [detailName, setDetailName] = useState<AreaDetailName>('standard');
  const [confirmedSelection, setConfirmedSelection] =
    useState<AreaSelection | null>(null);

  const detail = AREA_DETAILS.find(({ value }) => value === detailName)!;
  const selection = bounds && { bounds, maxZoom: detail.maxZoom };
  const estimate =
    serverCatalog && selection && estimateArea(serverCatalog, selection);
  const problem = estimate && findAreaProblem(estimate, availableByteCount);
  const estimateCard = (
    <AreaEstimateCard
      bounds={bounds}
      estimate={estimate}
      problem={problem}
      detail={detail}
      onDetailChange={setDetailName}
    />
  );

  return (
    <Screen
      title="Download an area"
      subtitle="Move the map to fill the frame"
      isScrollable={false}
      footer={
        <FooterButton
          icon="download"
          label="Download this area"
          disabled={!estimate || problem !== null}
          onPress={() => setConfirmedSelection(selection)}
        />
      }
    >
      <Row isFlexible gap="none" align="stretch">
        <MapView
          features={[buildAreaFeatures(areas ?? [])]}
          fitLabel="Show all fields"
          hasLayerToggle={
            isTablet || height >= MIN_LAYER_TOGGLE_WINDOW_HEIGHT_PX
          }
          operationLayer={{ isEmphasized: true }}
          renderFrame={insets => <AreaFrame {...insets} />}
          onUncoveredBoundsChange={setBounds}
          footer={!isTablet && estimateCard}
        />
        {isTablet && (
          <View style={styles.sidePane}>
            <ScreenScrollView>{estimateCard}</ScreenScrollView>
          </View>
        )}
      </Row>
      {confirmedSelection && (
        <AreaNameSheet
          selection={confirmedSelection}
          defaultName={`Area ${(areas?.length ?? 0) + 1}`}
          onQueued={navigation.goBack}
          onDismiss={() => setConfirmedSelection(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sidePane: { width: 340 } });
