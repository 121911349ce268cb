import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../../../theme';
import { AppText, Touchable } from '../../../common';
import { isChoiceDisabled, type ChoiceState } from '../../utils/timeGrid';

const TEXT_COLORS: Record<ChoiceState, [label: ColorName, caption: ColorName]> =
  {
    available: ['text', 'textSecondary'],
    selected: ['onAccent', 'onAccent'],
    included: ['text', 'text'],
    taken: ['textSecondary', 'textSecondary'],
    unavailable: ['border', 'border'],
  };

interface Props {
  label: string;
  caption?: string | null;
  /** Replaces label and caption for a screen reader. */
  accessibleName?: string;
  state: ChoiceState;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

/** One radio button of a day, start time or duration. */
export function ChoiceTile({
  label,
  caption,
  accessibleName,
  state,
  onPress,
  style,
}: Props): ReactNode {
  const [labelColor, captionColor] = TEXT_COLORS[state];
  const isDisabled = isChoiceDisabled(state);
  return (
    <Touchable
      role="radio"
      aria-label={accessibleName}
      aria-checked={state === 'selected'}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        state === 'selected' && styles.selected,
        state === 'included' && styles.included,
        state === 'taken' && styles.taken,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <AppText
        variant="small"
        color={labelColor}
        isBold={!isDisabled}
        isCentered
        style={state === 'taken' && styles.struckLabel}
      >
        {label}
      </AppText>
      {caption ? (
        <AppText variant="caption" color={captionColor} isCentered>
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  included: { borderColor: colors.accent, backgroundColor: colors.accentDeep },
  taken: { borderStyle: 'dashed', borderColor: colors.border },
  disabled: { backgroundColor: colors.background },
  struckLabel: { textDecorationLine: 'line-through' },
});
