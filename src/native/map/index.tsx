import { Platform } from 'react-native';
import maps from '../../config/maps.json';
import type { MapPinProps, Phone } from '../../services/phone';
import { PinMap } from './PinMap';

// Metro defers a named import until it is used, so react-native-maps loads with the first map.
const DeferredPinMap = (props: MapPinProps) => <PinMap {...props} />;

/** Google's map crashes without a key. Apple's needs none. */
export const MapPin: Phone['MapPin'] =
  Platform.OS === 'android' && !maps.androidApiKey ? null : DeferredPinMap;
