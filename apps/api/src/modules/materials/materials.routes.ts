import type { Route } from '../../http/route';

export const materialRoutes: Route[] = [];
