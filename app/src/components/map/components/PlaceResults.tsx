import {
  calculateDistanceMeters,
  type Coordinates,
  type GeocodeResult,
} from '@komadome/core';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { EmptyState, ListGroup, ListRow, QueryBoundary } from '../../common';
import { usePlaceSearch } from '../hooks/usePlaceSearch';

const KIND_ICONS = {
  station: TrainFront,
  municipality: Landmark,
  town: MapPin,
  lot: SquareParking,
};

interface Props {
  text: string;
  /** Ranks the results, and gives each its distance. */
  near: Coordinates | null;
  onSelect(result: GeocodeResult): void;
}

function ResultList({ text, near, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = usePlaceSearch(text, near);
  return (
    <QueryBoundary query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('map.search.emptyTitle')}
            message={t('map.search.emptyMessage')}
          />
        ) : (
          <ListGroup>
            {items.map((result) => (
              <ListRow
                key={result.id}
                icon={KIND_ICONS[result.kind]}
                title={formatter.localize(result.name, result.nameEn)}
                subtitle={formatter.joinParts(
                  result.kind !== 'lot' && t(`map.search.kinds.${result.kind}`),
                  formatter.localize(result.region, result.regionEn),
                  near &&
                    formatter.formatDistance(
                      calculateDistanceMeters(near, result)
                    )
                )}
                onPress={() => onSelect(result)}
              />
            ))}
          </ListGroup>
        )
      }
    </QueryBoundary>
  );
}

/** The places that match text. Kind, region and distance tell places of one name apart. */
export function PlaceResults(props: Props): ReactNode {
  const { t } = useTranslation();
  return props.text.trim() ? (
    <ResultList {...props} />
  ) : (
    <EmptyState
      icon={Search}
      title={t('map.search.promptTitle')}
      message={t('map.search.promptMessage')}
    />
  );
}
