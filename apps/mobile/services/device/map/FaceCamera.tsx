import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { FACE } from './map.types';

interface FaceCameraProps {
  children: ReactElement;
  /** Null when the picture could not be taken. */
  onCapture: (uri: string | null) => void;
}

/** Draws a marker's face once, beneath the map, and hands back its picture. */
export function FaceCamera({ children, onCapture }: FaceCameraProps): ReactElement {
  const frame = useRef<View>(null);
  const capture = (): void => {
    // Layout is reported before the icon has been drawn.
    requestAnimationFrame(() => {
      void captureRef(frame, { format: 'png', result: 'data-uri' }).then(onCapture, () => onCapture(null));
    });
  };
  return (
    <View ref={frame} aria-hidden collapsable={false} onLayout={capture} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', width: FACE.width, height: FACE.height } });
