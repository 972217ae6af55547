/** `value` runs from 0 to 1, and `step` is how far one key press or screen-reader swipe moves it. */
export type SliderProps = {
  label: string;
  valueText: string;
  value: number;
  step: number;
  onChange: (value: number) => void;
};
