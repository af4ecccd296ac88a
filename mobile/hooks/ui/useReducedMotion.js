import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// One listener serves every pressable on the screen.
const useMotion = create((set) => {
  const remember = (isReduced) => set({ isReduced });

  AccessibilityInfo.isReduceMotionEnabled().then(remember);
  AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

  return { isReduced: false };
});

export const useReducedMotion = () => useMotion((motion) => motion.isReduced);
