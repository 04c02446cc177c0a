import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Icon, IconButton, Row, Text } from '@/components/ui';
import { useCameraAccess } from '@/hooks/counter/camera';
import { useT } from '@/i18n';
import { makeStyles } from '@/theme';
import { BranchPicker } from './BranchPicker';
import { QueueBadges } from './QueueBadges';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const FRAME_SHARE_OF_HEIGHT = 0.2;

interface ScannerProps {
  /** Leaves the room to the customer's panel. The camera still scans. */
  compact: boolean;
  onScan(text: string): void;
  children?: ReactNode;
}

export function Scanner({ compact, onScan, children }: ScannerProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const side = useWindowDimensions().height * FRAME_SHARE_OF_HEIGHT;
  const focused = useIsFocused();
  const { access, onMountError } = useCameraAccess();
  const [torch, setTorch] = useState(false);
  const blind = access === 'denied' || access === 'absent';

  return (
    <View style={[styles.scanner, { paddingTop: top }]}>
      {focused && top > 0 && <StatusBar style="light" />}
      {focused && access === 'ready' && (
        <View style={StyleSheet.absoluteFill}>
          <CameraView
            testID="camera"
            style={styles.fill}
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={onMountError}
          />
          <View style={[StyleSheet.absoluteFill, styles.shade]} />
        </View>
      )}
      <Column gap="sm" style={styles.content}>
        <Row gap="sm" wrap>
          <BranchPicker />
          <QueueBadges />
          {access === 'ready' && (
            <IconButton
              icon={Flashlight}
              label={t('counter.torch')}
              role="switch"
              aria-checked={torch}
              filled={torch}
              tone={torch ? 'event' : 'text'}
              onPress={() => setTorch(!torch)}
            />
          )}
        </Row>
        {!compact && !blind && (
          <View
            role="img"
            aria-label={t('counter.aim')}
            style={[styles.frame, { width: side, height: side }]}
          />
        )}
        {!compact && blind && (
          <Row>
            <Icon icon={CameraOff} tone="muted" />
            <Text variant="caption" tone="muted" style={styles.fill}>
              {t(access === 'denied' ? 'counter.cameraDenied' : 'counter.cameraAbsent')}
            </Text>
          </Row>
        )}
        {!compact && access === 'denied' && Platform.OS !== 'web' && (
          <Button
            small
            variant="soft"
            label={t('common.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        )}
        {children}
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  scanner: { backgroundColor: colors.page, paddingBottom: radius.xl + space.md, overflow: 'hidden' },
  fill: { flex: 1 },
  // Keeps the texts readable over a bright picture.
  shade: { backgroundColor: colors.page, opacity: 0.6 },
  content: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  frame: {
    alignSelf: 'center',
    marginBottom: space.sm,
    borderWidth: 3,
    borderRadius: radius.xl,
    borderColor: colors.primary,
  },
}));
