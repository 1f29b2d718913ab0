export interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  /** The value in words. */
  shown: string;
  onChange: (value: string) => void;
}
