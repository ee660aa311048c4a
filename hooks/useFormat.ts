import { use } from 'react';

import { FormatContext } from '@/context/FormatContext';
import type { Formatter } from '@/utils/format';

/** Formats numbers, dates and times by the phone's regional settings. */
export function useFormat(): Formatter {
  return use(FormatContext);
}
