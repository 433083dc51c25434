import { capture } from './capture';
import { catalogue } from './catalogue';
import { common } from './common';
import { editor } from './editor';
import { errors } from './errors';
import { invalid } from './invalid';
import { measure } from './measure';
import { pdf } from './pdf';
import { projects } from './projects';
import { review } from './review';
import { settings } from './settings';
import { signature } from './signature';
import { templates } from './templates';

export const en = {
  capture,
  catalogue,
  common,
  editor,
  errors,
  invalid,
  measure,
  pdf,
  projects,
  review,
  settings,
  signature,
  templates,
} as const;
