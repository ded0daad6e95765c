interface FieldState {
  isFocused: boolean;
  isInvalid: boolean;
}

export function getFieldBorderClass({ isFocused, isInvalid }: FieldState): string {
  if (isInvalid) {
    return 'border-danger';
  }
  return isFocused ? 'border-accent' : 'border-border';
}
