export { BarChart, type Bar } from './BarChart';
export { LineChart, type Series } from './LineChart';
