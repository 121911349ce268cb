import { formatYen, type Lot } from '@komadome/core';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  Banner,
  ListGroup,
  ListRow,
  QueryBoundary,
  Section,
} from '../../../common';
import { LOT_TYPE_ICONS } from '../../utils/lotTypes';

/** The tickets that a partner facility issues, and its member benefits. */
export function FacilityOffers({ facility }: { facility: Lot }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const benefitsQuery = useApiQuery('listLotBenefits', {
    params: { id: facility.id },
  });
  return (
    <>
      <Section title={t('map.detail.tickets')}>
        {facility.ticketOffers.length === 0 && (
          <Banner message={t('map.detail.noTickets')} />
        )}
        <ListGroup>
          {facility.ticketOffers.map((offer, index) => (
            <ListRow
              key={index}
              {...LOT_TYPE_ICONS.partner}
              title={formatter.formatTicketValue(offer)}
              subtitle={[
                offer.minPurchaseYen > 0
                  ? t('map.detail.minPurchase', {
                      amount: formatYen(offer.minPurchaseYen),
                    })
                  : t('map.detail.anyPurchase'),
                t(
                  offer.appUsable
                    ? 'map.detail.appUsable'
                    : 'map.detail.machineOnly'
                ),
              ].join('\n')}
            />
          ))}
        </ListGroup>
      </Section>
      {benefitsQuery.data?.items.length !== 0 && (
        <Section title={t('map.detail.benefits')}>
          <QueryBoundary query={benefitsQuery}>
            {({ items }) => (
              <ListGroup>
                {items.map((benefit) => (
                  <ListRow
                    key={benefit.id}
                    icon={Gift}
                    title={formatter.localize(benefit.name, benefit.nameEn)}
                    subtitle={formatter.localize(
                      benefit.description,
                      benefit.descriptionEn
                    )}
                  />
                ))}
              </ListGroup>
            )}
          </QueryBoundary>
        </Section>
      )}
    </>
  );
}
