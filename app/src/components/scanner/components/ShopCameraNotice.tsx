import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../common';
import type { CameraProblem } from '../hooks/useCamera';
import { CAMERA_PROBLEMS } from '../utils/cameraProblems';

interface Props {
  problem: CameraProblem;
  onResolve(): void;
}

/** The whole screen of "Pay at a shop" without a camera, because a shop's code cannot be typed. */
export function ShopCameraNotice({ problem, onResolve }: Props): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, actionKey } = CAMERA_PROBLEMS[problem];
  return (
    <Screen
      title={t('shopPayment.title')}
      footer={<Button label={t(actionKey)} onPress={onResolve} />}
    >
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`scanner.camera.${problem}.title`)}
        message={t(`scanner.camera.${problem}.shopMessage`)}
      />
    </Screen>
  );
}
