import type { Benefit, LotInput, Shop } from '@komadome/core';

export interface LotRow extends LotInput {
  id: string;
  available: number | null;
  hasMachineEvents: boolean;
  /** Increases with every change to the row. */
  version: number;
  /** The position of the last change in LotChangeFeed. Every write sets it to null. */
  changeNo: number | null;
  updatedAt: Date;
}

export interface ChangeCounterRow {
  id: string;
  changeNo: number;
}

export type ShopRow = Shop;
export type BenefitRow = Benefit;
