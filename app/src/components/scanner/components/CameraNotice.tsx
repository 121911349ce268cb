import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Button, IconTile, Panel } from '../../common';
import type { CameraProblem } from '../hooks/useCamera';
import { CAMERA_PROBLEMS } from '../utils/cameraProblems';

interface Props {
  problem: CameraProblem;
  onResolve(): void;
}

export function CameraNotice({ problem, onResolve }: Props): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, actionKey } = CAMERA_PROBLEMS[problem];
  return (
    <Panel isMain>
      <View style={styles.header}>
        <IconTile icon={icon} color={tone} />
        <AppText role="heading" isBold style={styles.title}>
          {t(`scanner.camera.${problem}.title`)}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {t(`scanner.camera.${problem}.message`)}
      </AppText>
      <Button label={t(actionKey)} variant="secondary" onPress={onResolve} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
