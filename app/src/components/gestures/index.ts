export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export * from './parts';

/** A phone has it all in one bundle. */
export function preloadGestures(): void {}
