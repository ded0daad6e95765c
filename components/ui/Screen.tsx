import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

interface ScreenProps {
  /** The edges to inset. Omit an edge that a header, the tab bar or a toolbar already covers. */
  edges?: readonly Edge[];
  children: ReactNode;
}

export function Screen({ edges = ALL_EDGES, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  function getInset(edge: Edge): number {
    return edges.includes(edge) ? insets[edge] : 0;
  }

  // Margins on an inner view, unlike padding, also inset absolutely positioned children.
  return (
    <View className="flex-1 bg-background">
      <View
        className="flex-1"
        style={{
          marginTop: getInset('top'),
          marginRight: getInset('right'),
          marginBottom: getInset('bottom'),
          marginLeft: getInset('left'),
        }}>
        {children}
      </View>
    </View>
  );
}
