export interface DatePickerProps {
  label: string;
  value: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}
