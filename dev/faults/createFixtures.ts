import type { ApiKeyRequest, LotType } from '@komadome/core';
import { requireFound } from '../../server/src/support/ApiError';
import { requestJson, type ApiCaller } from '../createApiCaller';
import type { FakeSmsGateway } from '../server/fakes/FakeSmsGateway';
import { DEV_ADMIN_API_KEY, TEST_CARDS } from '../testData';
import type { InstanceCluster } from './InstanceCluster';

export const STALL_COUNT = 9999;

const FEE_RULE = {
  fromTime: '00:00',
  toTime: '00:00',
  unitMinutes: 20,
  unitYen: 220,
};

/** A lot or shop, with a caller that uses its API key. */
export interface Site {
  id: string;
  call: ApiCaller;
}

export interface Member {
  methodId: string;
  call: ApiCaller;
}

async function createKeyCaller(
  cluster: InstanceCluster,
  body: ApiKeyRequest
): Promise<ApiCaller> {
  const admin = cluster.createCaller(DEV_ADMIN_API_KEY);
  return cluster.createCaller((await admin('createApiKey', { body })).apiKey);
}

export async function createLot(
  cluster: InstanceCluster,
  id: string,
  type: LotType
): Promise<Site> {
  await cluster.createCaller(DEV_ADMIN_API_KEY)('saveLot', {
    params: { id },
    body: {
      name: id,
      type,
      lat: 35.68,
      lng: 139.77,
      capacity: STALL_COUNT,
      appPayable: type === 'hourly',
      reservable: type === 'reservable',
      feeRules: type === 'partner' ? [] : [FEE_RULE],
    },
  });
  const role = type === 'partner' ? 'facility' : 'machine';
  return { id, call: await createKeyCaller(cluster, { role, lotId: id }) };
}

export async function createShop(
  cluster: InstanceCluster,
  id: string
): Promise<Site> {
  await cluster.createCaller(DEV_ADMIN_API_KEY)('saveShop', {
    params: { id },
    body: { name: id },
  });
  return {
    id,
    call: await createKeyCaller(cluster, { role: 'shop', shopId: id }),
  };
}

export async function createMember(
  cluster: InstanceCluster,
  smsInbox: FakeSmsGateway,
  memberIndex: number
): Promise<Member> {
  const visitor = cluster.createCaller();
  const phone = `+8170${10_000_000 + memberIndex}`;
  await visitor('sendSmsCode', { body: { phone } });
  const verificationCode = smsInbox.listMessages(phone)[0]?.verificationCode;
  const { token } = await visitor('verifySmsCode', {
    body: {
      phone,
      verificationCode: requireFound(verificationCode),
      device: { installationId: phone },
    },
  });
  const call = cluster.createCaller(token);
  await call('upgradeMe', {
    body: {
      name: '佐藤 一郎',
      birthDate: '1988-06-15',
      email: 'a@example.com',
    },
  });
  const { cardTokenUrl } = await visitor('getConfig');
  const { method } = await call('registerCard', {
    body: await requestJson<{ cardToken: string }>(cardTokenUrl, {
      method: 'POST',
      body: {
        number: TEST_CARDS.visa.number,
        expMonth: 12,
        expYear: new Date().getFullYear() + 5,
        cvc: '123',
        name: 'ICHIRO SATO',
      },
    }),
  });
  return { call, methodId: requireFound(method).id };
}
