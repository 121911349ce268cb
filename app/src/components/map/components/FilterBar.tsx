import { lotTypeSchema, type LotFilter, type LotType } from '@komadome/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Chip, Dialog, ListRow, MaxTextScaleContext } from '../../common';
import { LOT_TYPE_ICONS } from '../utils/lotTypes';
import { MAX_OVERLAY_TEXT_SCALE } from '../utils/overlayMetrics';

const SWITCH_NAMES = ['availableNow', 'reservable'] as const;
/** Above this scale an option's name breaks inside a word on a 320 pt screen. */
const MAX_OPTION_TEXT_SCALE = 1.5;

interface Props {
  filter: LotFilter;
  onChange(filter: LotFilter): void;
}

export function FilterBar({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selectedType = filter.type?.[0];

  function selectType(type: LotType | undefined): void {
    setIsDialogOpen(false);
    onChange({ ...filter, type: type && [type] });
  }

  return (
    <>
      <MaxTextScaleContext value={MAX_OVERLAY_TEXT_SCALE}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bar}
          contentContainerStyle={styles.chips}
        >
          <Chip
            label={t(
              selectedType ? `map.types.${selectedType}` : 'map.filters.type'
            )}
            trailingIcon={ChevronDown}
            isSelected={selectedType !== undefined}
            onPress={() => setIsDialogOpen(true)}
          />
          {SWITCH_NAMES.map((name) => (
            <Chip
              key={name}
              role="switch"
              label={t(`map.filters.${name}`)}
              isSelected={filter[name]}
              onPress={() => onChange({ ...filter, [name]: !filter[name] })}
            />
          ))}
        </ScrollView>
      </MaxTextScaleContext>
      {isDialogOpen && (
        <Dialog
          title={t('map.filters.typeTitle')}
          onClose={() => setIsDialogOpen(false)}
          hasListContent
        >
          <MaxTextScaleContext value={MAX_OPTION_TEXT_SCALE}>
            {[undefined, ...lotTypeSchema.options].map((type) => (
              <ListRow
                key={type ?? 'all'}
                {...(type ? LOT_TYPE_ICONS[type] : { icon: MapPin })}
                title={t(type ? `map.types.${type}` : 'map.filters.allTypes')}
                selection={{ role: 'radio', isChecked: type === selectedType }}
                onPress={() => selectType(type)}
              />
            ))}
          </MaxTextScaleContext>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginVertical: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
