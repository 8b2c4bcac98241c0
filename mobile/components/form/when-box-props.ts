import type { LabelledProps } from './labelled';

export interface WhenBoxProps extends LabelledProps {
  /** A date is YYYY-MM-DD and a time is HH:mm. Neither has a time zone. */
  kind: 'date' | 'time';
  value: string | null | undefined;
  onChange: (value: string) => void;
}
