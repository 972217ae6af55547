import { AccessibilityInfo } from 'react-native';

let reduced = false;
void AccessibilityInfo.isReduceMotionEnabled().then((value) => (reduced = value));
AccessibilityInfo.addEventListener('reduceMotionChanged', (value) => (reduced = value));

/** How long a movement should take: no time at all for someone who has asked for less motion. */
export function motionMs(duration: number): number {
  return reduced ? 0 : duration;
}
