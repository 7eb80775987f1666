import type { Route } from '../../http/route';

export const tutorRoutes: Route[] = [];
