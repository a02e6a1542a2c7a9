import { createLazyComponent } from '../layout/createLazyComponent';

export const MonthCalendar = createLazyComponent(() => import('./CalendarView'));
