import { useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../../app/src/components/common';
import type { DatePickerDialogProps } from '../../../app/src/services/NativeViews';
import { colors, fonts, radii, spacing } from '../../../app/src/theme';

const INPUT_STYLE: CSSProperties = {
  padding: spacing.panel,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.panel,
  background: colors.background,
  color: colors.text,
  font: `18px ${fonts.regular}`,
};

export function FakeDatePickerDialog({
  title,
  date,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(date);
  return (
    <Dialog title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        value={value}
        min={minDate}
        max={maxDate}
        onChange={(event) => setValue(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        isDisabled={value < minDate || value > maxDate}
        onPress={() => onSelect(value)}
      />
    </Dialog>
  );
}
