import { ThemedText } from "@/components/ui";

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <ThemedText role="alert" variant="label" color="danger">
      {message}
    </ThemedText>
  ) : null;
}
