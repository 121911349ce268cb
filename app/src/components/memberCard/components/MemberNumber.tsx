import { formatCodeGroups, SECOND_MS } from '@komadome/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useServices } from '../../../providers/ServicesContext';
import { colors, spacing } from '../../../theme';
import { AppText, Touchable } from '../../common';
import { useExpiringState } from '../hooks/useExpiringState';

const CONFIRMATION_DISPLAY_MS = 2 * SECOND_MS;

export function MemberNumber({ memberNo }: { memberNo: string }): ReactNode {
  const { t } = useTranslation();
  const { clipboardWriter } = useServices();
  const [isCopied, setIsCopied] = useExpiringState<true>(
    CONFIRMATION_DISPLAY_MS
  );
  const groupedNo = formatCodeGroups(memberNo);
  const Icon = isCopied ? Check : Copy;

  function copyMemberNo(): void {
    clipboardWriter.copyText(memberNo);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('memberCard.copied'));
  }

  return (
    <Touchable
      aria-label={t('memberCard.copy', { memberNo: groupedNo })}
      onPress={copyMemberNo}
      style={styles.row}
    >
      <AppText
        color="codeForeground"
        isBold
        maxFontSizeMultiplier={1.3}
        style={!isCopied && styles.digits}
      >
        {isCopied ? t('memberCard.copied') : groupedNo}
      </AppText>
      <Icon size={16} color={colors.accentDeep} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  digits: { letterSpacing: 1 },
});
