import type { Route } from '../../http/route';

export const syllabusRoutes: Route[] = [];
