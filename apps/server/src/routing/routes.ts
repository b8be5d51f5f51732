// HANDOVER
import type { Routes } from '../http/api';

export const routingRoutes: Routes = () => {};
