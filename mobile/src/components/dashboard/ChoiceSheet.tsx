import { ModalSheet, OptionRow } from "@/components/ui";

interface ChoiceSheetProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | undefined>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      {options.map((option) => (
        <OptionRow
          key={option.value ?? ""}
          title={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ModalSheet>
  );
}
