import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, MAX_CONTENT_WIDTH, spacing } from '../../../theme';
import { QrCodeImage, Touchable } from '../../common';
import type { CodeKind } from '../hooks/useMemberCard';
import { MemberBarcode } from './MemberBarcode';
import { MemberNumber } from './MemberNumber';

/** Fractions of the window's height that leave the balance in view on a short screen. */
const QR_HEIGHT_FRACTION = 0.27;
const BARCODE_HEIGHT_FRACTION = 0.08;

interface Props {
  memberNo: string;
  qrPayload: string;
  onEnlarge(kind: CodeKind): void;
}

export function CardCodes({
  memberNo,
  qrPayload,
  onEnlarge,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.screen;
  return (
    <View style={styles.codes}>
      <Touchable
        aria-label={t('memberCard.enlarge.qrCode')}
        onPress={() => onEnlarge('qrCode')}
      >
        <QrCodeImage
          payload={qrPayload}
          size={Math.floor(Math.min(cardWidth, height * QR_HEIGHT_FRACTION))}
          label={t('memberCard.codes.qrCode')}
        />
      </Touchable>
      <Touchable
        aria-label={t('memberCard.enlarge.barcode')}
        onPress={() => onEnlarge('barcode')}
      >
        <MemberBarcode
          memberNo={memberNo}
          width={cardWidth}
          height={Math.floor(height * BARCODE_HEIGHT_FRACTION)}
        />
      </Touchable>
      <MemberNumber memberNo={memberNo} />
    </View>
  );
}

const styles = StyleSheet.create({
  codes: { alignItems: 'center', backgroundColor: colors.codeBackground },
});
