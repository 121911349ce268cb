import type { AppServices } from '../services/AppServices';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');
