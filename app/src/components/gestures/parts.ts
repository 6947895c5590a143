export { ScrubArea } from './ScrubArea';
export { SheetPanel } from './SheetPanel';
export { Slider } from './Slider';
