import { useTranslation } from 'react-i18next';

/** Returns a function that formats a meeting's duration, such as "42 min". */
export function useDurationFormatter(): (durationSec: number) => string {
  const { t } = useTranslation();

  return (durationSec) => {
    const totalMinutes = Math.round(durationSec / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (durationSec < 60) {
      return t('documentDetail.duration.seconds', { seconds: Math.floor(durationSec) });
    }
    if (hours === 0) {
      return t('documentDetail.duration.minutes', { minutes });
    }
    return minutes === 0
      ? t('documentDetail.duration.hours', { hours })
      : t('documentDetail.duration.hoursAndMinutes', { hours, minutes });
  };
}
