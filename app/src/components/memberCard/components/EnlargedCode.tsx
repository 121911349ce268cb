import { formatCodeGroups } from '@komadome/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, MAX_CONTENT_WIDTH, radii, spacing } from '../../../theme';
import {
  AppText,
  IconButton,
  MaxTextScaleContext,
  QrCodeImage,
  StackHeader,
} from '../../common';
import type { CodeKind } from '../hooks/useMemberCard';
import { MemberBarcode } from './MemberBarcode';

const MAX_HEIGHT_FRACTION = 0.66;
/** A longer barcode exceeds the window of a handheld reader, which is about 65 mm wide. */
const MAX_BARCODE_LENGTH = 440;
const BARCODE_HEIGHT = 160;

interface Props {
  kind: CodeKind;
  memberNo: string;
  qrPayload: string;
  onClose(): void;
}

/** One code alone on the screen. The barcode is turned, to use the screen's long side. */
export function EnlargedCode({
  kind,
  memberNo,
  qrPayload,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const title = t(`memberCard.codes.${kind}`);
  const maxHeight = Math.floor(height * MAX_HEIGHT_FRACTION);
  const maxWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.md;
  const barcodeLength = Math.min(maxHeight, MAX_BARCODE_LENGTH);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StackHeader
        title={title}
        leading={
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        }
      />
      <View
        style={styles.content}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      >
        <MaxTextScaleContext value={1.2}>
          <AppText isCentered>{t('memberCard.instruction')}</AppText>
          {kind === 'qrCode' ? (
            <QrCodeImage
              payload={qrPayload}
              size={Math.min(maxWidth, maxHeight)}
              label={title}
            />
          ) : (
            <View style={[styles.barcodePanel, { height: barcodeLength }]}>
              <View style={[styles.rotated, { width: barcodeLength }]}>
                <MemberBarcode
                  memberNo={memberNo}
                  width={barcodeLength}
                  height={BARCODE_HEIGHT}
                />
              </View>
            </View>
          )}
          <AppText variant="button" isCentered>
            {formatCodeGroups(memberNo)}
          </AppText>
        </MaxTextScaleContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.panel,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  barcodePanel: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BARCODE_HEIGHT + 2 * spacing.xl,
    borderRadius: radii.mainPanel,
    backgroundColor: colors.codeBackground,
  },
  rotated: { transform: [{ rotate: '90deg' }] },
});
