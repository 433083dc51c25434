import { initial } from './001-initial';
import { templateItems } from './002-templateItems';

/** A database's `user_version` is how many of these it has had. Never edit one that has been released. */
export const MIGRATIONS: readonly string[] = [initial, templateItems];
