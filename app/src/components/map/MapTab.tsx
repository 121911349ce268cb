import type { GeocodeResult } from '@komadome/core';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { screenContentStyle } from '../common';
import { MapPageView } from './components/canvas/MapPageView';
import { PinView } from './components/canvas/PinView';
import { FilterBar } from './components/FilterBar';
import { LotSheet, useCollapsedSheetHeight } from './components/list/LotSheet';
import { OverlappingLotsDialog } from './components/list/OverlappingLotsDialog';
import { MapControls } from './components/MapControls';
import { MapNotice } from './components/MapNotice';
import { PlaceResults } from './components/PlaceResults';
import { SearchBox } from './components/SearchBox';
import { TopScrim } from './components/TopScrim';
import { useLotMap } from './hooks/useLotMap';
import { useMapMode } from './hooks/useMapMode';
import { useMapPage } from './hooks/useMapPage';

export function MapTab(): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetHeight = useCollapsedSheetHeight();
  const lotMap = useLotMap();
  const page = useMapPage();
  const [mode, setMode] = useMapMode();
  const canvasProps = {
    camera: lotMap.viewport.camera,
    scene: lotMap.scene,
    onViewportChange: lotMap.viewport.reportViewport,
    onPinPress: lotMap.pressPin,
  };

  function selectResult(result: GeocodeResult): void {
    setMode('map');
    lotMap.selectDestination(result);
  }

  return (
    <View style={styles.tab}>
      <View
        accessibilityElementsHidden={mode !== 'map'}
        importantForAccessibility={
          mode === 'map' ? 'auto' : 'no-hide-descendants'
        }
        style={[styles.fill, { marginBottom: sheetHeight }]}
      >
        {page.source ? (
          <MapPageView
            {...canvasProps}
            source={page.source}
            onFailure={page.reportFailure}
          />
        ) : (
          <PinView {...canvasProps} />
        )}
      </View>
      <TopScrim />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={mode === 'search'}
        style={[
          StyleSheet.absoluteFill,
          mode === 'map' ? styles.transparent : styles.opaque,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <SearchBox
          text={lotMap.searchText}
          isOpen={mode === 'search'}
          onChangeText={lotMap.changeSearchText}
          onOpen={() => setMode('search')}
          onClose={() => setMode('map')}
        />
        {mode === 'search' ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            <PlaceResults
              text={lotMap.searchText}
              near={lotMap.viewport.camera.center}
              onSelect={selectResult}
            />
          </ScrollView>
        ) : (
          <>
            <FilterBar filter={lotMap.filter} onChange={lotMap.setFilter} />
            <View style={styles.notice}>
              <MapNotice lotMap={lotMap} page={page} />
            </View>
            {mode === 'map' && <MapControls lotMap={lotMap} />}
            <LotSheet
              lotMap={lotMap}
              isExpanded={mode === 'list'}
              onToggle={() => setMode(mode === 'list' ? 'map' : 'list')}
            />
          </>
        )}
      </KeyboardAvoidingView>
      <OverlappingLotsDialog lotMap={lotMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, backgroundColor: colors.mapBackground },
  fill: { flex: 1 },
  transparent: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background },
  notice: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
