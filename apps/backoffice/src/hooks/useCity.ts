import type { Language } from '@city-guide/core/text';
import type { City } from '@city-guide/core/wire';
import { useQuery } from '@tanstack/react-query';
import { useLocaleState } from 'react-admin';
import { callAdmin } from '../api/http';

export function useCity(): City | undefined {
  return useQuery({ queryKey: ['city'], queryFn: () => callAdmin<City>('city'), staleTime: Infinity }).data;
}

export function useLanguage(): Language {
  return useLocaleState()[0] === 'en' ? 'en' : 'ja';
}
