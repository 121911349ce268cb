import type { Tables } from '../../database/Store';
import type { ShopRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';

export async function getShop(tables: Tables, id: string): Promise<ShopRow> {
  return requireFound(await tables.shops.findOne({ id }), 'shop_not_found');
}

export async function saveShop(
  tables: Tables,
  shop: ShopRow
): Promise<ShopRow> {
  await tables.shops.upsert(['id'], [shop]);
  return shop;
}
