import type { Bound, Labelled } from './field';

/** The value is `YYYY-MM-DD`, or empty. Text that isn't a date is passed on as typed, for the form's rules to refuse. */
export type DateFieldProps = Labelled &
  Bound<string | null | undefined, string> & {
    /** Also takes a month or a year alone, as `YYYY-MM` or `YYYY`. */
    rough?: boolean;
    /** Where the calendar opens while the field is empty. Today by default. */
    near?: string | null;
    /** For a date that has usually gone by, so that "5 May" typed in January means last May. */
    past?: boolean;
  };

/** The value is `HH:MM`, or empty. */
export type TimeFieldProps = Labelled & Bound<string | null | undefined, string> & { example: string };
