import { createLazyComponent } from './createLazyComponent';

export const Chart = createLazyComponent(() => import('./ChartView'));
