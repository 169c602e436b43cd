import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type { MapPinProps } from '../../services/phone';

const INDONESIA: Region = {
  latitude: -2.5,
  longitude: 118,
  latitudeDelta: 18,
  longitudeDelta: 47,
};

const streetsAround = (latitude: number, longitude: number): Region => ({
  latitude,
  longitude,
  latitudeDelta: 0.005,
  longitudeDelta: 0.005,
});

export const PinMap = ({ pin, onChange, label, dark }: MapPinProps) => {
  const map = useRef<MapView>(null);
  const lastTap = useRef<LatLng>(null);
  const { lat, lng } = pin ?? {};

  // A pin from elsewhere may be out of sight. A tapped one leaves the view alone.
  useEffect(() => {
    const tapped =
      lastTap.current?.latitude === lat && lastTap.current?.longitude === lng;
    if (lat !== undefined && lng !== undefined && !tapped) {
      map.current?.animateToRegion(streetsAround(lat, lng));
    }
  }, [lat, lng]);

  const placePin = ({ nativeEvent: { action, coordinate } }: MapPressEvent) => {
    if (action !== 'marker-press') {
      lastTap.current = coordinate;
      onChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  };

  return (
    <View style={styles.frame} pointerEvents={onChange ? 'auto' : 'none'}>
      <MapView
        // Android reads the style only when it creates the map.
        key={String(dark)}
        ref={map}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        initialRegion={pin ? streetsAround(pin.lat, pin.lng) : INDONESIA}
        onPress={placePin}
        poiClickEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
      >
        {pin && (
          <Marker coordinate={{ latitude: pin.lat, longitude: pin.lng }} />
        )}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 160 },
});
