import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../../../theme';
import type { PdfViewProps } from '../../NativeViews';

const FIT_WIDTH = 0;

export function NativePdfView({ file, label }: PdfViewProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.viewer}>
      <Pdf
        source={{ uri: file.uri }}
        fitPolicy={FIT_WIDTH}
        renderActivityIndicator={() => (
          <ActivityIndicator color={colors.accent} />
        )}
        style={styles.viewer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
});
