import { formatInteger, formatYen, type TimeInterval } from '@komadome/core';
import type { TFunction } from 'i18next';
import { PIN_METRICS } from '../../../mapPage/markerMetrics';
import { colors } from '../../../theme';
import type { Formatter } from '../../../utils/Formatter';
import { LOT_STATUS_COLORS } from '../../common';
import { estimateTextWidth } from './estimateTextWidth';
import type { LotListing } from './lotListings';
import { isParkingLot, LOT_TYPE_ICONS } from './lotTypes';
import {
  getSingleListing,
  type PinContent,
  type PinGroup,
} from './markerLayout';

export interface TextContext {
  t: TFunction;
  formatter: Formatter;
  stay: TimeInterval;
}

/** "¥1,320 for 2 h". */
export function formatStayPrice(
  { feeYen }: LotListing,
  { t, formatter, stay }: TextContext
): string | null {
  return feeYen === null
    ? null
    : t('map.list.price', {
        amount: formatYen(feeYen),
        duration: formatter.formatDuration(stay.endMs - stay.startMs),
      });
}

function describeLotPin(
  listing: LotListing,
  context: TextContext
): Omit<PinContent, 'widthPx'> {
  const { t, formatter } = context;
  const { type, status, feeYen } = listing;
  const identity = {
    id: `lot:${listing.id}`,
    accessibilityLabel: formatter.joinParts(
      formatter.localize(listing.name, listing.nameEn),
      type !== 'hourly' && t(`map.types.${type}`),
      isParkingLot(listing) && t(`common.lotStatus.${status}`),
      formatStayPrice(listing, context)
    ),
  };
  if (!isParkingLot(listing)) {
    return {
      ...identity,
      text: '',
      icon: type === 'partner' ? 'ticket' : 'car',
      color: colors[LOT_TYPE_ICONS[type].iconColor],
    };
  }
  const statusText = t(`map.pins.${status}`);
  return {
    ...identity,
    text:
      feeYen === null || status === 'full'
        ? statusText
        : `${statusText} ${formatYen(feeYen)}`,
    icon: null,
    color: colors[LOT_STATUS_COLORS[status]],
  };
}

export function describePin(group: PinGroup, context: TextContext): PinContent {
  const listing = getSingleListing(group);
  const number = formatInteger(group.count);
  const content = listing
    ? describeLotPin(listing, context)
    : {
        // Unlike the centroid, bbox does not depend on the order of merging, so a refetch keeps the pin under a finger.
        id: `cluster:${group.count}:${group.bbox.join()}`,
        accessibilityLabel: context.t('map.pins.cluster', { number }),
        text: number,
        icon: null,
        color: colors.accent,
      };
  const contentWidthPx = Math.max(
    PIN_METRICS.iconSize,
    estimateTextWidth(content.text, PIN_METRICS.fontSize)
  );
  return { ...content, widthPx: contentWidthPx + 2 * PIN_METRICS.padding };
}
