import { memo, type ReactNode } from 'react';

interface FrozenContentProps {
  isFrozen: boolean;
  children: ReactNode;
}

/**
 * Keeps its previous children while `isFrozen`. A parent usually clears a sheet's data as it hides
 * the sheet, which would otherwise empty the sheet during its exit animation.
 */
export const FrozenContent = memo(
  function FrozenContent({ children }: FrozenContentProps): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen
);
