import { KEYBOARD_TEXT, type KeyboardText } from '../../i18n/keyboardText';
import { selectLanguage } from '../../i18n/language';
import type { KeyboardEnvironment } from '../events';
import { selectMetrics, type KeyboardMetrics } from '../layout/metrics';
import { createRegions, type Regions } from '../layout/regions';

/** The sizes and text that depend on the device, and not on what is typed. */
export type DisplayContext = Readonly<{
  metrics: KeyboardMetrics;
  regions: Regions;
  text: KeyboardText;
}>;

export function createDisplayContext(
  environment: KeyboardEnvironment,
  hasNoticeStrip: boolean,
): DisplayContext {
  const metrics = selectMetrics(environment);
  return {
    metrics,
    regions: createRegions(metrics, hasNoticeStrip),
    text: KEYBOARD_TEXT[selectLanguage(environment.languageTag)],
  };
}
