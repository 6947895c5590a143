import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

const follow = (isReduced: boolean): void => useReducedMotion.setState(isReduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
