import { boxAround, wrapLongitude } from '@loyalty/shared/rules/geo';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera as NativeCamera,
  type Region,
} from 'react-native-maps';
import { useTheme } from '@/theme';
import { FaceCamera } from './FaceCamera';
import { googleStyle } from './google-style';
import { FACE, MAX_ZOOM, TILE_SIZE, type Camera, type MapProps } from './map.types';

const ANCHOR = { x: 0.5, y: FACE.target / 2 / FACE.height };

function nativeCamera({ lat, lng, zoom }: Camera): NativeCamera {
  return { center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 };
}

/** Markers are images, since views inside a marker are reported invisible under the New Architecture. */
export function MapCanvas({ target, markers, onViewportChange }: MapProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { width } = useWindowDimensions();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [images, setImages] = useState<Record<string, string | null>>({});
  const undrawn = new Map(
    markers.filter(({ faceKey }) => !(faceKey in images)).map((m) => [m.faceKey, m.face]),
  );

  useEffect(() => {
    if (ready) map.current?.animateCamera(nativeCamera(target));
  }, [ready, target]);

  function report({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    // Across the antimeridian the span comes as east minus west, which is negative.
    const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
    const centre = { lat: latitude, lng: wrapLongitude(longitude) };
    const zoom = Math.log2((360 * width) / (TILE_SIZE * span));
    onViewportChange({ camera: { ...centre, zoom }, box: boxAround(centre, latitudeDelta, span) });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {[...undrawn].map(([key, face]) => (
        <FaceCamera key={key} onCapture={(uri) => setImages((known) => ({ ...known, [key]: uri }))}>
          {face}
        </FaceCamera>
      ))}
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={googleStyle(scheme)}
        initialCamera={nativeCamera(target)}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={report}
      >
        {markers.map(({ id, lat, lng, label, faceKey, raised, onPress }) => {
          const uri = images[faceKey];
          if (uri === undefined) return null;
          return (
            <Marker
              key={id}
              coordinate={{ latitude: lat, longitude: lng }}
              accessibilityLabel={label}
              {...(uri
                ? { image: { uri }, anchor: ANCHOR }
                : { pinColor: raised ? colors.eventFill : colors.brand })}
              zIndex={raised ? 1 : 0}
              tracksViewChanges={false}
              onPress={onPress}
            />
          );
        })}
      </MapView>
    </View>
  );
}
