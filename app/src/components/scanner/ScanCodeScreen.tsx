import { StackActions } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../providers/AuthProvider';
import type { ScreenProps } from '../../types/navigation';
import { AppText, Banner, Button, Screen } from '../common';
import { NearbyStallEntry } from '../parking';
import { CameraNotice } from './components/CameraNotice';
import { ShopCameraNotice } from './components/ShopCameraNotice';
import { Viewfinder } from './components/Viewfinder';
import { useCamera } from './hooks/useCamera';
import { resolveCode, type CodeRejection } from './utils/resolveCode';

export function ScanCodeScreen({
  navigation,
  route,
}: ScreenProps<'ScanCode'>): ReactNode {
  const { t } = useTranslation();
  const tier = useAuth().user?.tier ?? 'light';
  const isForShop = route.params?.isForShop;
  const camera = useCamera();
  const [isTyping, setIsTyping] = useState(false);
  const [rejection, setRejection] = useState<CodeRejection | null>(null);

  function openCode(payload: string): void {
    const destination = resolveCode(payload);
    if ('rejection' in destination) {
      setRejection(destination.rejection);
    } else if (navigation.isFocused()) {
      // One frame can hold the codes of two stalls; the first one ends the focus.
      navigation.dispatch(
        StackActions.replace(destination.name, destination.params)
      );
    }
  }

  if (camera.problem && isForShop) {
    return (
      <ShopCameraNotice
        problem={camera.problem}
        onResolve={camera.resolveProblem}
      />
    );
  }
  if (camera.problem || isTyping) {
    return (
      <NearbyStallEntry title={t('scanner.title')}>
        {camera.problem ? (
          <CameraNotice
            problem={camera.problem}
            onResolve={camera.resolveProblem}
          />
        ) : (
          <Button
            label={t('scanner.useCamera')}
            icon={ScanLine}
            variant="secondary"
            onPress={() => setIsTyping(false)}
          />
        )}
      </NearbyStallEntry>
    );
  }
  return (
    <Screen
      title={t(isForShop ? 'shopPayment.title' : 'scanner.title')}
      footer={
        <>
          {rejection && (
            <Banner
              tone="error"
              message={t(`scanner.rejections.${rejection}`)}
            />
          )}
          {!isForShop && (
            <Button
              label={t('scanner.typeStall')}
              icon={Keyboard}
              variant="secondary"
              onPress={() => {
                setRejection(null);
                setIsTyping(true);
              }}
            />
          )}
        </>
      }
    >
      <Viewfinder camera={camera} onScan={openCode} />
      <AppText isCentered maxFontSizeMultiplier={1.3}>
        {t(`scanner.instructions.${isForShop ? 'shop' : tier}`)}
      </AppText>
    </Screen>
  );
}
