import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { MASCOT_PATHS } from './mascotPaths';
import { useTheme } from './theme/useTheme';

/** Outlines about 72 units wide. The mascot covers the bottom-left corner of each. */
const OBJECT_PATHS = {
  documents:
    'M12 2h46a9 9 0 0 1 9 9v74a9 9 0 0 1-9 9H12a9 9 0 0 1-9-9V11a9 9 0 0 1 9-9zM16 24h39M16 41h39M16 58h33',
  groups:
    'M34 0c15 0 27 9 27 21S49 42 34 42c-3 0-5 0-8-1l-12 6 2-10C10 33 7 28 7 21 7 9 19 0 34 0zM26 16v4M42 16v4M29 28q5 4 10 0M58 52c11 0 20 7 20 16 0 5-2 9-6 12l2 8-10-5-6 1c-11 0-20-7-20-16s9-16 20-16zM52 64v3M64 64v3M55 73q3 3 6 0',
  search:
    'M32 4a27 27 0 1 1 0 54 27 27 0 0 1 0-54zM32 15a16 16 0 0 1 16 16M51 51l6 6M55 62l7-7 14 14a5 5 0 0 1-7 7z',
  tasks:
    'M23 9H12a9 9 0 0 0-9 9v65a9 9 0 0 0 9 9h48a9 9 0 0 0 9-9V18a9 9 0 0 0-9-9H49M27 2h18a4 4 0 0 1 4 4v6a4 4 0 0 1-4 4H27a4 4 0 0 1-4-4V6a4 4 0 0 1 4-4zM18 32l5 5 9-10M40 33h17M20 51l5 5 9-10M42 52h15M42 71h15',
  calendar:
    'M9 12h56a9 9 0 0 1 9 9v52a9 9 0 0 1-9 9H9a9 9 0 0 1-9-9V21a9 9 0 0 1 9-9zM0 32h74M20 4v15M54 4v15M19 47h4M37 47h4M55 47h4M37 64h4M55 64h4',
  board:
    'M29 14H10a8 8 0 0 0-8 8v54a8 8 0 0 0 8 8h43l19-19V22a8 8 0 0 0-8-8H45M72 65H60a7 7 0 0 0-7 7v12M37 3a8 8 0 1 1 0 16 8 8 0 0 1 0-16zM37 19v7M17 38h40M17 52h30',
  chat: 'M18 4h38a17 17 0 0 1 17 17v14a17 17 0 0 1-10 15l3 15-18-13H18A17 17 0 0 1 1 35V21A17 17 0 0 1 18 4zM21 26a2 2 0 1 1 0 4 2 2 0 0 1 0-4zM37 26a2 2 0 1 1 0 4 2 2 0 0 1 0-4zM53 26a2 2 0 1 1 0 4 2 2 0 0 1 0-4z',
  progress:
    'M22 6h42v22a21 21 0 0 1-42 0zM22 14H11v7a14 14 0 0 0 12 14M64 14h11v7a14 14 0 0 1-12 14M43 49v15M31 64h24a5 5 0 0 1 5 5v7H26v-7a5 5 0 0 1 5-5zM35 25l6 6 10-12',
  notifications:
    'M40 9c14 0 21 11 21 24 0 16 4 21 9 27 1 2 0 4-2 4H12c-2 0-3-2-2-4 5-6 9-11 9-27 0-13 7-24 21-24zM40 9V2M32 64v2a9 9 0 0 0 18 0v-2M65 8q7 6 8 16',
  ask: 'M40 2a32 32 0 1 1 0 64 32 32 0 0 1 0-64zM30 26c0-13 21-13 21 0 0 8-11 7-11 15M40 50a1 1 0 1 1 0 2 1 1 0 0 1 0-2z',
  microphone:
    'M46 2a13 13 0 0 1 13 13v22a13 13 0 0 1-26 0V15A13 13 0 0 1 46 2zM22 33v4a24 24 0 0 0 48 0v-4M46 61v16M35 77h23M50 19h9M50 30h9',
  offline: 'M18 56a16 16 0 0 1-2-32 23 23 0 0 1 44 0 16 16 0 0 1-2 32zM10 4l56 62',
  error:
    'M34 7a7 7 0 0 1 12 0l29 52a7 7 0 0 1-6 10H11a7 7 0 0 1-6-10zM40 25v20M40 55a1 1 0 1 1 0 2 1 1 0 0 1 0-2z',
  unavailable:
    'M13 2h34l22 22v57a9 9 0 0 1-9 9H13a9 9 0 0 1-9-9V11a9 9 0 0 1 9-9zM47 2v15a7 7 0 0 0 7 7h15M33 39l20 20M53 39L33 59',
  lock: 'M19 32h43a9 9 0 0 1 9 9v32a9 9 0 0 1-9 9H19a9 9 0 0 1-9-9V41a9 9 0 0 1 9-9zM23 32V20a18 18 0 0 1 36 0v12M41 47a5 5 0 1 1 0 10 5 5 0 0 1 0-10zM41 57v10',
};

export type IllustrationName = keyof typeof OBJECT_PATHS;

const FAILURE_ILLUSTRATIONS: readonly IllustrationName[] = ['offline', 'error', 'unavailable'];

interface IllustrationProps {
  name: IllustrationName;
}

/** The outline mascot in front of an object. Draw it on the `background` colour. */
export function Illustration({ name }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const mouthPath = FAILURE_ILLUSTRATIONS.includes(name) ? MASCOT_PATHS.frown : MASCOT_PATHS.smile;

  return (
    <View aria-hidden>
      <Svg width={164} height={148} viewBox="0 0 164 148">
        <G
          fill="none"
          stroke={colors.illustration}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d={OBJECT_PATHS[name]} transform="translate(80 8) rotate(8 36 36)" />
          <G transform="translate(-4 36)">
            <Path d={MASCOT_PATHS.body} fill={colors.background} />
            <Path d={MASCOT_PATHS.eyes} strokeWidth={7.5} />
            <Path d={mouthPath} strokeWidth={4.5} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
