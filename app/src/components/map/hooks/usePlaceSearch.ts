import type { Coordinates, RouteResponse } from '@komadome/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';

const DEBOUNCE_MS = 250;

/** Geocodes non-blank text once typing pauses. near only ranks the results, so a change in it starts no request. */
export function usePlaceSearch(
  text: string,
  near: Coordinates | null
): UseQueryResult<RouteResponse<'geocode'>> {
  const currentQuery = { q: text.trim(), lat: near?.lat, lng: near?.lng };
  const [query, setQuery] = useState(currentQuery);
  const applyQuery = useEffectEvent(() => setQuery(currentQuery));
  useEffect(() => {
    const timer = setTimeout(() => applyQuery(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useApiQuery(
    'geocode',
    { query },
    { placeholderData: keepPreviousData }
  );
}
