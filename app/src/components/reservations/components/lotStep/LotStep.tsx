import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  Banner,
  Button,
  IconButton,
  Screen,
  Section,
  TextField,
} from '../../../common';
import { PlaceResults } from '../../../map';
import { useSearchCenter, type SearchPlace } from '../../hooks/useSearchCenter';
import { ReservableLots } from './ReservableLots';

interface Props {
  place: SearchPlace | null;
  onChangePlace(place: SearchPlace | null): void;
  onSelectLot(lotId: string): void;
}

export function LotStep({
  place,
  onChangePlace,
  onSelectLot,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [searchText, setSearchText] = useState('');
  const { center, hasPosition, permission } = useSearchCenter(place);
  const isNearDevice = !place && (hasPosition || !center);
  const placeName = place
    ? formatter.localize(place.name, place.nameEn)
    : t('reservations.lot.tokyoStation');

  function selectPlace(selectedPlace: SearchPlace): void {
    Keyboard.dismiss();
    setSearchText('');
    onChangePlace(selectedPlace);
  }

  function searchNearDevice(): void {
    onChangePlace(null);
    if (!permission.isGranted) {
      void permission.requestAccess();
    }
  }

  return (
    <Screen title={t('reservations.new')}>
      <TextField
        label={t('reservations.lot.search')}
        placeholder={t('reservations.lot.searchPlaceholder')}
        maxFontSizeMultiplier={1.3}
        enterKeyHint="search"
        value={searchText}
        onChangeText={setSearchText}
        trailing={
          searchText !== '' && (
            <IconButton
              icon={X}
              label={t('reservations.lot.clearSearch')}
              color="textSecondary"
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      {searchText.trim() ? (
        <PlaceResults text={searchText} near={center} onSelect={selectPlace} />
      ) : (
        <>
          <Section
            title={
              isNearDevice
                ? t('reservations.lot.nearDevice')
                : t('reservations.lot.nearPlace', { place: placeName })
            }
          >
            <ReservableLots center={center} onSelectLot={onSelectLot} />
          </Section>
          {!isNearDevice && (place || !permission.isGranted) && (
            <Button
              label={t('reservations.lot.useLocation')}
              icon={LocateFixed}
              variant="link"
              onPress={searchNearDevice}
            />
          )}
          <Banner message={t('reservations.lot.rules')} />
        </>
      )}
    </Screen>
  );
}
