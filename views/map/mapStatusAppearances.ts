import type {IconName} from '../../components/Icon';
import type {Tone} from '../../helpers/theme';
import type {MapStatus} from '../../store/tileCoverage';

export const MAP_STATUS_APPEARANCES: Record<
  MapStatus,
  {tone: Tone; icon?: IconName}
> = {
  ready: {tone: 'success'},
  partial: {tone: 'warning', icon: 'cloud-download'},
  downloading: {tone: 'primary', icon: 'cloud-download'},
  failed: {tone: 'error'},
  missing: {tone: 'warning', icon: 'cloud-download'},
};
