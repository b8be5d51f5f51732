// HANDOVER
import type { Routes } from '../http/api';

export const basemapRoutes: Routes = () => {};
