import { createRules } from '@/domain/validation';

import { separators } from './locale';

export const rules = createRules(separators.decimal);
