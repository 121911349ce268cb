import type { ReactNode } from 'react';

export function FacilityPanel(): ReactNode {
  return null;
}
