import { createLazyComponent } from '../layout/createLazyComponent';

export const Chart = createLazyComponent(() => import('./ChartView'));
