export { default as Chart } from './ChartView';
