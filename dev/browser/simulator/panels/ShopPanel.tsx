import {
  formatYen,
  toTokyoDate,
  toTokyoTime,
  type RouteResponse,
} from '@komadome/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { CatalogField, InputField, SimulatorPanel } from '../controls';
import { createTerminalCaller } from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';
import { usePanelActions } from '../usePanelActions';

const LISTED_PAYMENT_COUNT = 5;

type ShopPayment = RouteResponse<'refundShopPayment'>;

function describePayment({
  netYen,
  status,
  refundStatus,
}: ShopPayment): string {
  return `${formatYen(netYen)}, ${refundStatus ? `refund ${refundStatus}` : status}`;
}

function ShopTerminal({ shopId }: { shopId: string }): ReactNode {
  const { renderButton, display } = usePanelActions();
  const [receiptNo, setReceiptNo] = useState('');
  const callAsShop = createTerminalCaller({ role: 'shop', shopId });
  const payments = useQuery({
    queryKey: ['shopPayments', shopId],
    queryFn: () =>
      callAsShop('listShopPayments', {
        query: { limit: LISTED_PAYMENT_COUNT },
      }),
    refetchInterval: 2000,
  }).data?.items;

  async function confirmPayment(): Promise<string> {
    const [payment] = (
      await callAsShop('listShopPayments', { query: { receiptNo } })
    ).items;
    if (!payment) {
      throw new Error('This shop has no payment with that receipt number.');
    }
    return `${payment.receiptNo}: ${describePayment(payment)}`;
  }

  async function refundPayment(id: string): Promise<string> {
    const payment = await callAsShop('refundShopPayment', { params: { id } });
    return `${payment.receiptNo}: ${describePayment(payment)}`;
  }

  return (
    <>
      {payments?.length === 0 && <p className="hint">No payments yet.</p>}
      <ul className="list">
        {payments?.map((payment) => (
          <li key={payment.id}>
            <span>
              <strong>{describePayment(payment)}</strong>
              <br />
              <code>{payment.receiptNo}</code>
              <br />
              <span className="hint">
                {toTokyoDate(payment.createdAt)}{' '}
                {toTokyoTime(payment.createdAt)}
              </span>
            </span>
            {payment.paidAt &&
              !payment.reversedAt &&
              renderButton('Refund', () => refundPayment(payment.id))}
          </li>
        ))}
      </ul>
      <div className="row">
        <InputField
          label="Receipt number"
          value={receiptNo}
          onChange={setReceiptNo}
        />
        {renderButton('Confirm payment', confirmPayment)}
      </div>
      {display}
    </>
  );
}

export function ShopPanel(): ReactNode {
  const { shops } = useSimulator();
  const [shopId, setShopId] = useState('kissa-tsubame');
  return (
    <SimulatorPanel
      title="Shop terminal"
      hint="Pay with a shop code from Codes to scan, then confirm or refund it here."
    >
      <CatalogField
        label="Shop"
        value={shopId}
        entries={shops}
        onChange={setShopId}
      />
      <ShopTerminal key={shopId} shopId={shopId} />
    </SimulatorPanel>
  );
}
