export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}
