import type { Route } from '../../http/route';

export const studySetRoutes: Route[] = [];
