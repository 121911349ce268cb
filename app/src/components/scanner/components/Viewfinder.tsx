import { SECOND_MS } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../providers/ServicesContext';
import { colors, radii } from '../../../theme';
import type { Camera } from '../hooks/useCamera';

/** A code counts as new once it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 3 * SECOND_MS;

interface Props {
  camera: Camera;
  /** Called once for a code, however long it stays in view. */
  onScan(payload: string): void;
}

/** The camera preview with a frame to aim at. It takes the free height of its screen. */
export function Viewfinder({ camera, onScan }: Props): ReactNode {
  const { t } = useTranslation();
  const { views, serverClock } = useServices();
  const isActive = useIsScreenActive();
  const [lastFrameTimesMs] = useState(() => new Map<string, number>());

  function handleFrame(payload: string): void {
    const nowMs = serverClock.getTimeMs();
    const lastFrameMs = lastFrameTimesMs.get(payload) ?? -Infinity;
    lastFrameTimesMs.set(payload, nowMs);
    if (nowMs - lastFrameMs >= RESCAN_INTERVAL_MS) {
      onScan(payload);
    }
  }

  return (
    <View style={styles.viewfinder}>
      {camera.isReady && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <views.CodeScannerView
              isActive={isActive}
              onCodeScanned={handleFrame}
              onUnavailable={camera.reportUnavailable}
            />
          </View>
          <View
            accessible
            role="img"
            aria-label={t('scanner.viewfinder')}
            style={StyleSheet.absoluteFill}
          >
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path
                d="M18 32v-9a5 5 0 0 1 5-5h9M68 18h9a5 5 0 0 1 5 5v9M82 68v9a5 5 0 0 1-5 5h-9M32 82h-9a5 5 0 0 1-5-5v-9"
                fill="none"
                stroke={colors.accent}
                strokeWidth={1.4}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.mainPanel,
    backgroundColor: colors.surface,
  },
});
