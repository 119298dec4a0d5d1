import { Label } from '@/components/ui/Label';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  if (!message) return null;
  return (
    <Label role="alert" aria-live="polite" kind="caption" ink="danger">
      {message}
    </Label>
  );
}
