import { EXPORT_SAMPLE_RATE } from '../exportRules';

/**
 * The browser resamples this to the device's rate. The effect's frequency resolution depends on
 * the rate, so playing at the export's rate makes an export sound like what was heard.
 */
export const OUTPUT_SAMPLE_RATE = EXPORT_SAMPLE_RATE;
