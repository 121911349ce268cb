import type { ReactNode } from 'react';

export function ShopPanel(): ReactNode {
  return null;
}
