import {
  apiKeyRequestSchema,
  idSchema,
  slugSchema,
  type ApiKeyRequest,
  type ApiKeyRole,
} from '@komadome/core';
import { Option, type Command } from 'commander';
import { listApiKeys } from '../modules/apiKeys/apiKeys';
import { systemClock } from '../support/Clock';
import {
  createApiKey,
  revokeApiKey,
} from '../workflows/operator/manageApiKeys';
import { formatTokyoTimestamp } from '../support/formatTokyoTimestamp';
import { withEvents, withStore } from './resources';
import { createArgumentParser, printLine, printTable } from './terminal';

interface CreateOptions {
  role: ApiKeyRole;
  lot?: string;
  shop?: string;
}

const SCOPE_OPTIONS: Record<ApiKeyRole, 'lot' | 'shop' | null> = {
  machine: 'lot',
  facility: 'lot',
  shop: 'shop',
  admin: null,
};

/** Refuses a scope that the role ignores, because the key would allow more than the operator intends. */
function toApiKeyRequest(options: CreateOptions): ApiKeyRequest {
  const { role, lot: lotId, shop: shopId } = options;
  for (const name of ['lot', 'shop'] as const) {
    const isRequired = SCOPE_OPTIONS[role] === name;
    if (isRequired !== (options[name] !== undefined)) {
      throw new Error(
        `--role ${role} ${isRequired ? 'requires' : 'does not accept'} --${name}`
      );
    }
  }
  return apiKeyRequestSchema.parse({ role, lotId, shopId });
}

async function runCreateCommand(options: CreateOptions): Promise<void> {
  const request = toApiKeyRequest(options);
  const { id, apiKey } = await withStore((store) =>
    createApiKey({ store, clock: systemClock }, request)
  );
  printTable([
    ['id:', id],
    ['apiKey:', apiKey],
  ]);
  printLine('Store the key now: only its hash is saved.');
}

async function runListCommand(): Promise<void> {
  printTable([
    ['ID', 'ROLE', 'LOT OR SHOP', 'CREATED (JST)', 'REVOKED (JST)'],
    ...(await withStore(listApiKeys)).map((key) => [
      key.id,
      key.role,
      key.lotId ?? key.shopId ?? '',
      formatTokyoTimestamp(key.createdAt),
      formatTokyoTimestamp(key.revokedAt),
    ]),
  ]);
}

function runRevokeCommand(id: string): Promise<void> {
  return withStore(async (store) => {
    if (!(await store.apiKeys.findOne({ id }))) {
      throw new Error(`No API key has the id ${id}`);
    }
    await withEvents((events) =>
      revokeApiKey({ store, clock: systemClock, events }, id)
    );
    printLine(`Revoked API key ${id}.`);
  });
}

export function registerApiKeyCommands(program: Command): void {
  const parseSlug = createArgumentParser(slugSchema);
  program
    .command('create-api-key')
    .description('create an API key and print it once')
    .addOption(
      new Option('--role <role>', 'the kind of caller')
        .choices(Object.keys(SCOPE_OPTIONS))
        .makeOptionMandatory()
    )
    .option('--lot <lotId>', 'the lot of a machine or facility key', parseSlug)
    .option('--shop <shopId>', 'the shop of a shop key', parseSlug)
    .action(runCreateCommand);
  program
    .command('list-api-keys')
    .description('list the API keys by id, oldest first')
    .action(runListCommand);
  program
    .command('revoke-api-key')
    .description('revoke an API key and disconnect its sockets')
    .argument(
      '<id>',
      'the id that list-api-keys prints',
      createArgumentParser(idSchema, 'Expected an id from list-api-keys.')
    )
    .action(runRevokeCommand);
}
