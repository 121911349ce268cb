import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import type { TextViews } from '../../../app/src/components/common/TextViewsContext';
import type { FakeDevice } from '../../appFakes/FakeDevice';

function useScaledStyle(
  device: FakeDevice,
  {
    style,
    allowFontScaling = true,
    maxFontSizeMultiplier: maxScale,
  }: Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>
): TextProps['style'] {
  const scale = useSyncExternalStore(device.changes.subscribe, () =>
    allowFontScaling
      ? Math.min(
          device.state.textScale,
          maxScale && maxScale >= 1 ? maxScale : Infinity
        )
      : 1
  );
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
}

/** Applies device.state.textScale as a phone does. react-native-web has no text scale. */
export function createFakeTextViews(device: FakeDevice): TextViews {
  return {
    Text: function FakeText(props) {
      return <Text {...props} style={useScaledStyle(device, props)} />;
    },
    TextInput: function FakeTextInput(props) {
      return <TextInput {...props} style={useScaledStyle(device, props)} />;
    },
  };
}
