import type { Benefit, LotInput, Shop } from '@komadome/core';

export interface LotRow extends LotInput {
  id: string;
  available: number | null;
  hasMachineEvents: boolean;
  /** Increases with every change to the row. */
  version: number;
  updatedAt: Date;
}

export type ShopRow = Shop;
export type BenefitRow = Benefit;
