import { z } from 'zod';

import type { TranscriptSegment } from '~/api/model/transcript';
import { useServices } from '~/hooks/useRuntime';
import { useStoredValue } from '~/hooks/useStoredValue';

const isShownSchema = z.boolean();

export interface TranslationSwitch {
  isAvailable: boolean;
  isShown: boolean;
  toggleTranslation: () => void;
}

export function useTranslationSwitch(segments: TranscriptSegment[]): TranslationSwitch {
  const { reportError } = useServices();
  const { value, saveValue } = useStoredValue('isTranslationShown', isShownSchema);
  const isShown = value ?? true;
  return {
    isAvailable: segments.some(({ translation }) => translation !== null),
    isShown,
    toggleTranslation: () => void saveValue(!isShown).catch(reportError),
  };
}
