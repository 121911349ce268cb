import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ZOOM_RANGE } from '../../../mapPage/protocol';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Button, Dialog, IconButton } from '../../common';
import type { LotMap } from '../hooks/useLotMap';
import { createCamera } from '../utils/camera';

/** Yandex's terms require its logo and copyright line, at the bottom right, to stay visible. */
const ATTRIBUTION_HEIGHT = 36;

export function MapControls({
  lotMap: { viewport, devicePosition, changeSearchText },
}: {
  lotMap: LotMap;
}): ReactNode {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<'denied' | 'unavailable' | null>(null);
  const { center, zoom } = viewport.camera;
  const { status, permission } = devicePosition;

  function showDevicePosition(): void {
    viewport.centerOnDevice();
    if (status === 'available') {
      changeSearchText('');
    } else if (permission.state === 'undetermined') {
      void permission.requestAccess();
    } else if (status === 'notPermitted') {
      setProblem('denied');
    } else if (status === 'unavailable') {
      setProblem('unavailable');
    }
  }

  function openSettings(): void {
    setProblem(null);
    void permission.requestAccess();
  }

  return (
    <View style={styles.area}>
      <View style={styles.group}>
        <IconButton
          icon={Plus}
          label={t('map.controls.zoomIn')}
          color="text"
          isDisabled={zoom >= ZOOM_RANGE.max}
          onPress={() => viewport.setCamera(createCamera(center, zoom + 1))}
        />
        <IconButton
          icon={Minus}
          label={t('map.controls.zoomOut')}
          color="text"
          isDisabled={zoom <= ZOOM_RANGE.min}
          onPress={() => viewport.setCamera(createCamera(center, zoom - 1))}
          style={styles.divided}
        />
      </View>
      <View style={styles.group}>
        <IconButton
          icon={status === 'notPermitted' ? LocateOff : LocateFixed}
          label={t('map.controls.recentre')}
          onPress={showDevicePosition}
        />
      </View>
      {problem && (
        <Dialog
          title={t(`map.location.${problem}Title`)}
          onClose={() => setProblem(null)}
          footer={
            problem === 'denied' && (
              <Button label={t('common.openSettings')} onPress={openSettings} />
            )
          }
        >
          <AppText color="textSecondary">
            {t(`map.location.${problem}Message`)}
          </AppText>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  group: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
