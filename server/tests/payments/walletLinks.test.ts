import { describe, expect, test } from 'vitest';
import { decideAction } from '../../../dev/testing/createScenarios';
import {
  createParkingFixture,
  issuePayToken,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

describe.each(['paypay', 'dpay', 'aupay', 'rakutenpay', 'merpay'])(
  'a machine scan with %s',
  (kind) => {
    async function createWalletFixture() {
      const parking = await createParkingFixture(server);
      const { id } = await server.linkWallet(parking.user, kind);
      const { providerRef } = await server.context.store.paymentMethods.findOne(
        { id }
      );
      return {
        ...parking,
        providerRef,
        token: await issuePayToken(parking.user, { methodId: id }),
      };
    }

    test('gives the action to the phone only, and succeeds on approval', async () => {
      const { token, scanToken, getSeries, getTransaction } =
        await createWalletFixture();

      const transaction = await scanToken(token);

      expect(transaction.status).toBe('authorising');
      expect(transaction).not.toHaveProperty('nextAction');
      await decideAction(
        (await getSeries(token)).payment.nextAction,
        'approve'
      );
      expect((await getTransaction(transaction.transactionId)).status).toBe(
        'succeeded'
      );
      await expectRecordsToAgree(server);
    });

    test('is refused without a charge once the provider has reported a revoked link', async () => {
      const { token, providerRef, scanToken, listChargeStatuses } =
        await createWalletFixture();
      await server.processor.revokeMethod(providerRef);

      await expectRefusal(scanToken(token), 422, 'method_revoked');
      expect(await listChargeStatuses()).toEqual([]);
    });

    test('fails and marks the method revoked when the charge finds a revoked link', async () => {
      const { user, token, providerRef, scanToken } =
        await createWalletFixture();
      await server.processor.vault.setMethodState(providerRef, 'revoked');

      expect(await scanToken(token)).toMatchObject({
        status: 'failed',
        failureCode: 'method_revoked',
      });
      expect((await user.call('listPaymentMethods')).items).toMatchObject([
        { status: 'active' },
        { kind, status: 'revoked' },
      ]);
      await expectRecordsToAgree(server);
    });
  }
);
