import { createContext } from 'react';

import { createFormatter, type Formatter, US_FORMAT_SETTINGS } from '@/utils/format';

export const FormatContext = createContext<Formatter>(createFormatter(US_FORMAT_SETTINGS));
