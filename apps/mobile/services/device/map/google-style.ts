import { COLORS } from '@/theme/colors';
import { MAP_COLORS, type Scheme } from '@/theme';

interface StyleRule {
  featureType?: string;
  elementType?: string;
  stylers: object[];
}

/** Quiet ground with no shops of Google's own, so that every pin is one of ours. */
export function googleStyle(scheme: Scheme): StyleRule[] {
  const { land, water, road, park, border } = MAP_COLORS[scheme];
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: COLORS[scheme].muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: border }] },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
