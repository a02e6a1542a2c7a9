import { createLazyComponent } from './createLazyComponent';

export const MonthCalendar = createLazyComponent(() => import('./CalendarView'));
