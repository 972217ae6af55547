import { screenNamed } from '@/shell/screen-named';

export default screenNamed('TripLayout');
