import { useCallback } from 'react';

import { type DateStyle, formatDate } from '~/lib/time/formatDate';

import { useLanguage } from './useRuntime';

export function useDateFormatter(): (date: Date, style: DateStyle) => string {
  const language = useLanguage();
  return useCallback((date, style) => formatDate(date, style, language), [language]);
}
