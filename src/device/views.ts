import { lazy } from 'react';
import type { Views } from 'src/services/views';

/** Each loads when it is first shown, which keeps it off the path of the first frame. */
export const views: Views = {
  Viewfinder: lazy(() => import('./Viewfinder')),
  WebPage: lazy(() => import('./WebPage')),
};
