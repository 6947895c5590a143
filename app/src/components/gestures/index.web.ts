import { deferred } from '../ui/deferred';

// Reanimated, the gesture handler and the sheet would be a third of the first load.
const loadParts = () => import('./parts');

export { View as GestureRoot } from 'react-native';
export const ScrubArea = deferred(async () => (await loadParts()).ScrubArea);
export const SheetPanel = deferred(async () => (await loadParts()).SheetPanel);
export const Slider = deferred(async () => (await loadParts()).Slider);

export function preloadGestures(): void {
  for (const part of [ScrubArea, SheetPanel, Slider]) part.load();
}
