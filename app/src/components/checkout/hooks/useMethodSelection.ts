import {
  findMethodError,
  isBrandAccepted,
  type MethodErrorCode,
  type Page,
  type PaymentContext,
  type PaymentMethod,
} from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useClientConfig } from '../../../hooks/useClientConfig';
import { PERSISTED_QUERY_OPTIONS } from '../../../providers/QueryProvider';
import { useServices } from '../../../providers/ServicesContext';
import { useAddedItem } from './useAddedItem';

export interface MethodOption {
  method: PaymentMethod;
  /** Why the method cannot pay this amount. */
  errorCode: MethodErrorCode | null;
}

export interface MethodSelection {
  context: PaymentContext;
  netYen: number | null;
  query: UseQueryResult<Page<PaymentMethod>>;
  /** Brands that context does not accept are left out. */
  options: MethodOption[];
  /** null when no method can pay. */
  method: PaymentMethod | null;
  selectMethod(methodId: string): void;
}

/** Cached across launches, so that a QR code needs no request before its own. */
export function usePaymentMethods(): UseQueryResult<Page<PaymentMethod>> {
  return useApiQuery('listPaymentMethods', {}, PERSISTED_QUERY_OPTIONS);
}

/** Starts with initialMethodId or the default method, and switches to one that the user adds meanwhile. netYen is null while unknown. */
export function useMethodSelection(
  context: PaymentContext,
  netYen: number | null,
  initialMethodId: string | undefined
): MethodSelection {
  const { serverClock } = useServices();
  const limits = useClientConfig()?.methodLimits;
  const query = usePaymentMethods();
  const [selectedId, selectMethod] = useState(initialMethodId);
  useAddedItem(query, ({ id }) => selectMethod(id));

  const options = (query.data?.items ?? [])
    .filter((method) => isBrandAccepted(method, context))
    .map((method) => ({
      method,
      errorCode: findMethodError(method, {
        context,
        netYen,
        limits,
        now: serverClock.getTimeMs(),
      }),
    }));
  const usableMethods = options.flatMap(({ method, errorCode }) =>
    errorCode ? [] : method
  );
  const method =
    usableMethods.find(({ id }) => id === selectedId) ??
    usableMethods.find(({ isDefault }) => isDefault) ??
    usableMethods[0] ??
    null;
  return { context, netYen, query, options, method, selectMethod };
}
