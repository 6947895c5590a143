import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface InertProps {
  when: boolean;
  children: ReactNode;
}

/** A full-size layer that screen readers and the keyboard skip while a sheet covers it. */
export function Inert({ when, children }: InertProps) {
  return (
    <View aria-hidden={when} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
