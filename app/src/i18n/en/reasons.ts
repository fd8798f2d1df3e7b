import { PRESET_REASONS } from '@showroom/domain/presetReasons';

export default PRESET_REASONS.en;
