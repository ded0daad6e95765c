import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '~/components/ui/AppText';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { PressableBox } from '~/components/ui/PressableBox';
import { useServices } from '~/hooks/useRuntime';
import { useStoredValue } from '~/hooks/useStoredValue';
import type { Player } from '~/recording/playback/Player';

const RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];
const RATE_OPTIONS = RATES.map((rate) => ({ value: rate, label: `${rate}×` }));
const rateSchema = z.literal(RATES);

/** Chooses the playback rate, which applies to every later document too. */
export function RateButton({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const { value: storedRate, saveValue: saveRate } = useStoredValue('playbackRate', rateSchema);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const rate = storedRate ?? 1;

  useEffect(() => player.setRate(rate), [player, rate]);

  return (
    <>
      <PressableBox
        aria-label={t('documentDetail.player.speedLabel', { rate })}
        onPress={() => setIsSheetVisible(true)}
        className="items-center justify-center">
        <AppText weight="semibold" maxScale={1.3}>
          {rate}×
        </AppText>
      </PressableBox>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('documentDetail.player.speed')}
        options={RATE_OPTIONS}
        value={rate}
        onSelect={(nextRate) => void saveRate(nextRate).catch(reportError)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
