export { default as MonthCalendar } from './CalendarView';
