import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams, TabName } from './types';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Typed `navigate`, `replace`, `popTo` and `goBack`. Inside a sheet, only `navigate` and `goBack`. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation() as never;
}

/** Closes the screens above the tabs, and shows this one. */
export function openTab(screen: TabName): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}
